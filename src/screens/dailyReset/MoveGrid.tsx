import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { MoveThumbnail } from '../../components/creature/MoveThumbnail';
import { RESET_MOVES } from '../../domain/dailyReset/resetMoves';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTranslator } from '../../hooks/useTranslator';
import { useAppState } from '../../store/StoreContext';
import { corners, spacing } from '../../theme/layout';

const ROW_COUNT = 3;
const MIN_THUMBNAIL_SIZE = 60;
const MAX_THUMBNAIL_SIZE = 94;
/** Height in points of everything other than the thumbnails, on the smallest iPhone. */
const RESERVED_HEIGHT = 469;

/** The nine moves in order, each in its key pose. */
export function MoveGrid() {
  const { getText } = useTranslator();
  const form = useAppState((state) => state.data.creature.form);
  const stance = useAppState((state) => state.data.settings.resetStance);
  const availableHeight = useSafeAreaFrame().height - RESERVED_HEIGHT;
  const thumbnailSize = clamp(availableHeight / ROW_COUNT, MIN_THUMBNAIL_SIZE, MAX_THUMBNAIL_SIZE);
  const flexBasis = useIsLargeText() ? '100%' : '30%';
  return (
    <View style={styles.grid}>
      {RESET_MOVES.map((move) => (
        <Card key={move} accessible style={[styles.tile, { flexBasis }]}>
          <MoveThumbnail form={form} move={move} stance={stance} size={thumbnailSize} />
          <View style={styles.name}>
            <AppText variant="footnote" isCentered>
              {getText(`dailyReset.moves.${move}.name`)}
            </AppText>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { ...corners.option, flexGrow: 1, alignItems: 'center', padding: spacing.xs },
  name: { flexGrow: 1, justifyContent: 'center' },
});
