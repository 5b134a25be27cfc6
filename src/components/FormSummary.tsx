import { StyleSheet, View } from 'react-native';

import { getFormProgress } from '../domain/creature/creature';
import { useTranslator } from '../hooks/useTranslator';
import { describeRemainingLight, getFormName } from '../i18n/creatureTexts';
import { spacing } from '../theme/layout';
import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';

interface FormSummaryProps {
  light: number;
}

export function FormSummary({ light }: FormSummaryProps) {
  const translator = useTranslator();
  const progress = getFormProgress(light);
  return (
    <>
      <View style={styles.labels}>
        <AppText role="heading" variant="title">
          {getFormName(translator, progress.form)}
        </AppText>
        <AppText variant="subhead" color="secondaryText" style={styles.formIndex}>
          {translator.getText('creature.formIndex', { form: progress.form })}
        </AppText>
        <AppText variant="subhead" color="secondaryText">
          {describeRemainingLight(translator, progress)}
        </AppText>
      </View>
      <ProgressBar fraction={progress.fraction} label={translator.getText('creature.progress')} />
    </>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    marginBottom: spacing.sm,
  },
  formIndex: { flexGrow: 1 },
});
