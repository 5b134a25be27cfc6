import { addMinutes } from 'date-fns/addMinutes';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { Icon } from '../../src/components/Icon';
import type { TimePickerProps } from '../../src/services/timePicker';
import { corners, spacing } from '../../src/theme/layout';
import { usePalette } from '../../src/theme/usePalette';

const STEP_MINUTES = 30;

/** A stepper. It ignores `minimumTime` and `maximumTime`, so that the app's own clamp is exercised. */
export function FakeTimePicker({ value, localeTag, label, onChange }: TimePickerProps) {
  const palette = usePalette();
  return (
    <View aria-label={label} style={[styles.picker, { backgroundColor: palette.fill }]}>
      <Pressable
        role="button"
        aria-label="Earlier"
        onPress={() => onChange(addMinutes(value, -STEP_MINUTES))}
        style={styles.button}
      >
        <Icon name="remove" size={18} color={palette.secondaryText} />
      </Pressable>
      <AppText>{value.toLocaleTimeString(localeTag, { timeStyle: 'short' })}</AppText>
      <Pressable
        role="button"
        aria-label="Later"
        onPress={() => onChange(addMinutes(value, STEP_MINUTES))}
        style={styles.button}
      >
        <Icon name="add" size={18} color={palette.secondaryText} />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { ...corners.iconTile, flexDirection: 'row', alignItems: 'center' },
  button: { padding: spacing.sm },
});
