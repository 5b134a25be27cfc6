import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { corners, spacing } from '../theme/layout';
import { getMaxFontScale, textStyles } from '../theme/typography';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';

interface TextFieldProps extends TextInputProps {
  label: string;
  hasError: boolean;
}

/** The labelled one-line input of a night screen. It has the focus, and is never corrected. */
export function TextField({ label, hasError, style, ...inputProps }: TextFieldProps) {
  const palette = usePalette();
  const colorStyle = {
    color: palette.text,
    backgroundColor: palette.card,
    borderColor: hasError ? palette.danger : palette.highlightBorder,
  };
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="footnoteStrong" color="secondaryText">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        autoFocus
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardAppearance="dark"
        enterKeyHint="done"
        selectionColor={palette.highlight}
        maxFontSizeMultiplier={getMaxFontScale('smallTitle')}
        style={[styles.input, colorStyle, style]}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    ...corners.option,
    // A line height would move the text of a single-line input off center on iOS.
    fontFamily: textStyles.smallTitle.fontFamily,
    fontSize: textStyles.smallTitle.fontSize,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 2,
  },
});
