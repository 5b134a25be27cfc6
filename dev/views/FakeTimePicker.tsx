import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import type { TimePickerProps } from '../../src/services/timePicker';
import { corners } from '../../src/theme/layout';
import { textStyles } from '../../src/theme/typography';
import { usePalette } from '../../src/theme/usePalette';

const INPUT_FORMATS = ['H:mm', 'h:mm a'];

/**
 * A text field that looks like the compact picker and takes "7:30" or "7:30 AM". It ignores
 * `minimumTime` and `maximumTime`, so that the app's own clamp is exercised.
 */
export function FakeTimePicker({ value, localeTag, label, onChange }: TimePickerProps) {
  const palette = usePalette();
  const [draftText, setDraftText] = useState<string | null>(null);

  function commitDraft(): void {
    if (draftText === null) return;
    const time = INPUT_FORMATS.map((format) => parse(draftText, format, value)).find(isValid);
    if (time) onChange(time);
    setDraftText(null);
  }

  return (
    <TextInput
      aria-label={label}
      value={draftText ?? value.toLocaleTimeString(localeTag, { timeStyle: 'short' })}
      onChangeText={setDraftText}
      onBlur={commitDraft}
      selectTextOnFocus
      style={[styles.picker, { color: palette.text, backgroundColor: palette.fill }]}
    />
  );
}

const styles = StyleSheet.create({
  picker: { ...corners.iconTile, ...textStyles.body, width: 92, height: 34, textAlign: 'center' },
});
