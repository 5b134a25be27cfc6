import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useTranslator } from '../../hooks/useTranslator';
import { corners, spacing } from '../../theme/layout';
import { getMaxFontScale, textStyles } from '../../theme/typography';
import { usePalette } from '../../theme/usePalette';

interface CodeFieldProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
  onSubmit: () => void;
}

export function CodeField({ code, hasError, onChange, onSubmit }: CodeFieldProps) {
  const { getText } = useTranslator();
  const palette = usePalette();
  const label = getText('paidTier.code.label');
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
        value={code}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardType="ascii-capable"
        keyboardAppearance="dark"
        enterKeyHint="done"
        enablesReturnKeyAutomatically
        selectionColor={palette.highlight}
        maxFontSizeMultiplier={getMaxFontScale('smallTitle')}
        style={[styles.input, colorStyle]}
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
    letterSpacing: 1.5,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 2,
  },
});
