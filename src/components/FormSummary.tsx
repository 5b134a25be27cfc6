import { StyleSheet, View } from 'react-native';

import { getFormProgress } from '../domain/creature/creature';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useTranslator } from '../hooks/useTranslator';
import { describeRemainingLight, getFormName } from '../i18n/creatureTexts';
import { useAppState } from '../store/StoreContext';
import { spacing } from '../theme/layout';
import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';

interface FormSummaryProps {
  light: number;
}

export function FormSummary({ light }: FormSummaryProps) {
  const translator = useTranslator();
  const isLargeText = useIsLargeText();
  const progress = getFormProgress(light);
  const name = useAppState((state) => state.data.creature.name);
  const { form } = progress;
  const formName = getFormName(translator, form);
  return (
    <>
      <View style={[styles.labels, isLargeText && styles.largeLabels]}>
        <AppText role="heading" variant="title" style={styles.name}>
          {name ?? formName}
        </AppText>
        <AppText variant="subhead" color="secondaryText" style={styles.formIndex}>
          {translator.getText(name === null ? 'creature.formIndex' : 'creature.namedFormIndex', {
            form,
            formName,
          })}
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
  largeLabels: { columnGap: spacing.xl },
  name: { flexShrink: 1 },
  formIndex: { flexGrow: 1 },
});
