import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListHeader } from '../../components/ListSection';
import { OptionTile } from '../../components/OptionTile';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTranslator } from '../../hooks/useTranslator';
import { spacing } from '../../theme/layout';
import { formatWeekday, WEEKDAYS } from './quietRangeTexts';

interface WeekdayPickerProps {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps) {
  const translator = useTranslator();
  const isLargeText = useIsLargeText();

  function toggleWeekday(toggledDay: number): void {
    onChange(WEEKDAYS.filter((weekday) => weekdays.includes(weekday) !== (weekday === toggledDay)));
  }

  return (
    <View>
      <ListHeader title={translator.getText('limits.quietHours.weekdays')} />
      <View style={[styles.days, !isLargeText && styles.row]}>
        {WEEKDAYS.map((weekday) => (
          <OptionTile
            key={weekday}
            role="checkbox"
            label={formatWeekday(translator, weekday, 'long')}
            isSelected={weekdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
            style={!isLargeText && styles.cell}
          >
            <AppText
              variant="headline"
              color={weekdays.includes(weekday) ? 'text' : 'secondaryText'}
              isCentered
            >
              {formatWeekday(translator, weekday, isLargeText ? 'long' : 'narrow')}
            </AppText>
          </OptionTile>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  days: { gap: spacing.xs },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
