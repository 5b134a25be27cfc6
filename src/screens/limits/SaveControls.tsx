import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { InlineNotice } from '../../components/InlineNotice';
import { PillButton } from '../../components/PillButton';
import type { RuleChange } from '../../domain/limits/limits';
import { requiresWait } from '../../domain/limits/ruleChanges';
import { useTranslator } from '../../hooks/useTranslator';
import { formatSetting } from '../../i18n/limitTexts';
import { useAppState } from '../../store/StoreContext';
import { spacing } from '../../theme/layout';
import type { RuleChangeRequest } from './useRuleChange';

interface SaveControlsProps {
  change: RuleChange;
  isChanged: boolean;
  request: RuleChangeRequest;
}

/** An editor's button. It says beforehand whether `change`, or undoing it, has to wait. */
export function SaveControls({ change, isChanged, request }: SaveControlsProps) {
  const translator = useTranslator();
  const { getText } = translator;
  const rules = useAppState((state) => state.data.limits.rules);
  const isDeferred = requiresWait(rules, change);
  const waitHours = change.kind === 'waitHours' && !isDeferred ? change.value : rules.waitHours;

  return (
    <View style={styles.controls}>
      {request.error && <InlineNotice message={getText(`limits.errors.${request.error}`)} />}
      <PillButton
        title={getText(isDeferred ? 'limits.editor.startWait' : 'limits.editor.save')}
        isDisabled={!isChanged && !request.isSubmitting}
        isLoading={request.isSubmitting}
        onPress={() => request.submitChange(change)}
      />
      {isChanged && waitHours !== null && (
        <AppText variant="footnote" color="secondaryText" isCentered>
          {getText(isDeferred ? 'limits.editor.looserNote' : 'limits.editor.stricterNote', {
            duration: formatSetting(translator, 'waitHours', waitHours),
          })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md },
});
