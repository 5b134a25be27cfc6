import DateTimePicker from '@react-native-community/datetimepicker';

import { usePalette } from '../../theme/usePalette';
import type { TimePickerProps } from '../timePicker';

/** UIDatePicker compares whole dates with its limits, so all three must be on the same day. */
function moveToReferenceDay(time: Date): Date {
  return new Date(2025, 0, 15, time.getHours(), time.getMinutes());
}

export function TimePicker({
  value,
  minimumTime,
  maximumTime,
  localeTag,
  label,
  onChange,
}: TimePickerProps) {
  const palette = usePalette();
  return (
    <DateTimePicker
      mode="time"
      display="compact"
      value={moveToReferenceDay(value)}
      minimumDate={minimumTime && moveToReferenceDay(minimumTime)}
      maximumDate={maximumTime && moveToReferenceDay(maximumTime)}
      locale={localeTag}
      accentColor={palette.tint}
      accessibilityLabel={label}
      onValueChange={(_event, time) => onChange(time)}
    />
  );
}
