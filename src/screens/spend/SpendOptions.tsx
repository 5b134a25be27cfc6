import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { PressableScale } from '../../components/PressableScale';
import { SPEND_CHOICES, type SpendChoice } from '../../domain/wallet/spendQuote';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTranslator } from '../../hooks/useTranslator';
import { corners, spacing } from '../../theme/layout';
import { usePalette } from '../../theme/usePalette';

interface SpendOptionsProps {
  selectedChoice: SpendChoice;
  balanceMinutes: number;
  onSelect: (choice: SpendChoice) => void;
}

export function SpendOptions({ selectedChoice, balanceMinutes, onSelect }: SpendOptionsProps) {
  const { getText, formatNumber } = useTranslator();
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const defaultColors = { backgroundColor: palette.card, borderColor: palette.card };
  const selectedColors = {
    backgroundColor: palette.highlightFill,
    borderColor: palette.highlightBorder,
  };

  function renderOption(choice: (typeof SPEND_CHOICES)[number]) {
    const isSelected = choice === selectedChoice;
    const [title, detail] =
      choice === 'all'
        ? [getText('spend.all'), getText('common.minutes', { minutes: balanceMinutes })]
        : [formatNumber(choice), getText('common.minuteUnit')];
    return (
      <PressableScale
        key={choice}
        role="radio"
        aria-label={`${title} ${detail}`}
        aria-checked={isSelected}
        onPress={() => onSelect(choice)}
        style={[
          styles.option,
          !isLargeText && styles.column,
          isSelected ? selectedColors : defaultColors,
        ]}
      >
        <AppText variant="title" isCentered numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
        <AppText variant="footnote" color="secondaryText" isCentered>
          {detail}
        </AppText>
      </PressableScale>
    );
  }

  return (
    <View role="radiogroup" style={[styles.options, !isLargeText && styles.row]}>
      {SPEND_CHOICES.map(renderOption)}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  option: {
    ...corners.option,
    paddingVertical: spacing.md,
    borderWidth: 2,
  },
});
