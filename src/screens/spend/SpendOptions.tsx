import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { OptionTile } from '../../components/OptionTile';
import { SPEND_CHOICES, type SpendChoice } from '../../domain/wallet/spendQuote';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTranslator } from '../../hooks/useTranslator';
import { spacing } from '../../theme/layout';

interface SpendOptionsProps {
  selectedChoice: SpendChoice;
  balanceMinutes: number;
  onSelect: (choice: SpendChoice) => void;
}

export function SpendOptions({ selectedChoice, balanceMinutes, onSelect }: SpendOptionsProps) {
  const { getText, formatNumber } = useTranslator();
  const isLargeText = useIsLargeText();

  function renderOption(choice: (typeof SPEND_CHOICES)[number]) {
    const [title, detail] =
      choice === 'all'
        ? [getText('spend.all'), getText('common.minutes', { minutes: balanceMinutes })]
        : [formatNumber(choice), getText('common.minuteUnit')];
    return (
      <OptionTile
        key={choice}
        role="radio"
        label={`${title} ${detail}`}
        isSelected={choice === selectedChoice}
        onPress={() => onSelect(choice)}
        style={!isLargeText && styles.column}
      >
        <AppText variant="title" isCentered numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
        <AppText variant="footnote" color="secondaryText" isCentered>
          {detail}
        </AppText>
      </OptionTile>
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
});
