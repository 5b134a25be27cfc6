import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { NightBackground } from '../../components/NightBackground';
import { TopBar } from '../../components/TopBar';
import { countFinishedConstellations, listConstellations } from '../../domain/sky/sky';
import { useCreatureName } from '../../hooks/useCreatureName';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTranslator } from '../../hooks/useTranslator';
import type { ScreenProps } from '../../navigation/routes';
import { useAppState } from '../../store/StoreContext';
import { spacing } from '../../theme/layout';
import { ConstellationTile } from './ConstellationTile';
import { SkyFooter } from './SkyFooter';
import { SkyHeader } from './SkyHeader';

const SCENE_TO_SCREEN_HEIGHT_RATIO = 0.37;
const COLUMN_COUNT = 3;
/** In screen heights: half a screen of rows stays mounted above and below the visible ones. */
const WINDOW_SIZE = 2;
const INITIAL_ROW_COUNT = 2;

/** Returns the finished constellations, and as many of the next ones as complete the last row. */
function listTiles(light: number) {
  const rowCount = Math.max(1, Math.ceil(countFinishedConstellations(light) / COLUMN_COUNT));
  return listConstellations(light).slice(0, rowCount * COLUMN_COUNT);
}

export function SkyScreen({ navigation }: ScreenProps<'Sky'>) {
  const { getText } = useTranslator();
  const insets = useSafeAreaInsets();
  const name = useCreatureName();
  const hasName = useAppState((state) => state.data.creature.name !== null);
  const light = useAppState((state) => state.data.creature.light);
  const columnCount = useIsLargeText() ? 1 : COLUMN_COUNT;
  const tiles = useMemo(() => listTiles(light), [light]);
  const sceneHeight = Math.round(useSafeAreaFrame().height * SCENE_TO_SCREEN_HEIGHT_RATIO);
  const [isSceneVisible, setIsSceneVisible] = useState(true);

  return (
    <NightBackground style={{ paddingTop: insets.top }}>
      <TopBar
        title={getText('sky.title', { name })}
        isPushed
        onClose={navigation.goBack}
        accessory={
          <IconButton
            icon="pencil"
            label={getText(hasName ? 'naming.rename' : 'naming.title')}
            onPress={() => navigation.navigate('CreatureName')}
          />
        }
      />
      <FlatList
        key={columnCount}
        data={tiles}
        keyExtractor={(constellation) => constellation.id}
        numColumns={columnCount}
        renderItem={({ item, index }) => (
          <ConstellationTile constellation={item} index={index} columnCount={columnCount} />
        )}
        ListHeaderComponent={
          <SkyHeader light={light} sceneHeight={sceneHeight} isSceneVisible={isSceneVisible} />
        }
        ListFooterComponent={<SkyFooter light={light} />}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={WINDOW_SIZE}
        onScroll={({ nativeEvent }) =>
          setIsSceneVisible(nativeEvent.contentOffset.y < sceneHeight + spacing.xxxl)
        }
        indicatorStyle="white"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      />
    </NightBackground>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md },
});
