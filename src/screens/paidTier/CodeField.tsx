import { StyleSheet } from 'react-native';

import { TextField } from '../../components/TextField';
import { useTranslator } from '../../hooks/useTranslator';

interface CodeFieldProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
  onSubmit: () => void;
}

export function CodeField({ code, hasError, onChange, onSubmit }: CodeFieldProps) {
  const { getText } = useTranslator();
  return (
    <TextField
      label={getText('paidTier.code.label')}
      value={code}
      hasError={hasError}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      autoCapitalize="characters"
      keyboardType="ascii-capable"
      enablesReturnKeyAutomatically
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { letterSpacing: 1.5 },
});
