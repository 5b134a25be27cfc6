import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { PressableScale } from '../../components/PressableScale';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTranslator } from '../../i18n/useTranslator';
import { fixedColors, nightPalette } from '../../theme/colors';
import { corners, sizes, spacing } from '../../theme/layout';

const STANCES = ['standing', 'seated'] as const;
export type Stance = (typeof STANCES)[number];

interface StanceSelectorProps {
  selectedStance: Stance;
  onSelect: (stance: Stance) => void;
}

export function StanceSelector({ selectedStance, onSelect }: StanceSelectorProps) {
  const { getText } = useTranslator();
  const isLargeText = useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={getText('dailyReset.stance.label')}
      style={[styles.track, !isLargeText && styles.row]}
    >
      {STANCES.map((stance) => {
        const isSelected = stance === selectedStance;
        return (
          <PressableScale
            key={stance}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(stance)}
            style={[styles.option, !isLargeText && styles.column, isSelected && styles.selected]}
          >
            <AppText variant="subheadStrong" isCentered style={isSelected && styles.selectedLabel}>
              {getText(`dailyReset.stance.${stance}`)}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { ...corners.pill, marginBottom: spacing.sm, backgroundColor: nightPalette.card },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  option: {
    ...corners.pill,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    padding: spacing.sm,
  },
  selected: { backgroundColor: fixedColors.white },
  selectedLabel: { color: fixedColors.ink },
});
