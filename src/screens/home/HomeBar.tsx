import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { PressableScale } from '../../components/PressableScale';
import { useTranslator } from '../../hooks/useTranslator';
import { useStackNavigation } from '../../navigation/routes';
import { useAppState } from '../../store/StoreContext';
import { fixedColors, nightPalette } from '../../theme/colors';
import { corners, sizes, spacing } from '../../theme/layout';
import { BAR_MAX_FONT_SCALE } from '../../theme/typography';

export function HomeBar() {
  const { getText } = useTranslator();
  const navigation = useStackNavigation();
  const light = useAppState((state) => state.data.creature.light);
  return (
    <View style={styles.bar}>
      <IconButton
        icon="stats-chart"
        label={getText('titles.activity')}
        onPress={() => navigation.navigate('Activity')}
      />
      <PressableScale
        accessibilityHint={getText('sky.open')}
        onPress={() => navigation.navigate('Sky')}
        style={styles.lightBadge}
      >
        <Icon name="sparkles" size={17} color={nightPalette.highlight} />
        <AppText variant="subheadStrong" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {getText('creature.light', { light })}
        </AppText>
      </PressableScale>
      <IconButton
        icon="settings-sharp"
        label={getText('titles.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  lightBadge: {
    ...corners.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    backgroundColor: fixedColors.opaqueNightFill,
  },
});
