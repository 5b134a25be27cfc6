import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { PressableScale } from '../../components/PressableScale';
import type { LimitChange, PendingChange } from '../../domain/limits/limits';
import { findPendingChange, getChangeKey, getReadyTime } from '../../domain/limits/pendingChanges';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useTranslator } from '../../hooks/useTranslator';
import { DETAIL_SEPARATOR, formatSetting } from '../../i18n/limitTexts';
import { formatDayAndTime } from '../../i18n/timeTexts';
import type { Translator } from '../../i18n/translator';
import { useStackNavigation } from '../../navigation/routes';
import type { LimitChangeError } from '../../store/actions/limitActions';
import { useActions, useAppState } from '../../store/StoreContext';
import { sizes } from '../../theme/layout';
import { formatRangeTimes, formatWeekdays } from './quietRangeTexts';

function describeChange(translator: Translator, change: LimitChange): string {
  const { getText } = translator;
  if (change.kind === 'import') return getText('limits.pending.import');
  if (change.kind === 'selection') return getText(`limits.pending.${change.selectionChange.kind}`);
  if ('range' in change) {
    return getText(`limits.pending.${change.kind}`, {
      range: formatRangeTimes(translator, change.range),
    });
  }
  return getText(
    `limits.settings.${change.kind}.${change.value === null ? 'turnOff' : 'changeTo'}`,
    {
      value: formatSetting(translator, change.kind, change.value),
    },
  );
}

/** A change that waits, with Cancel. Once it is ready, a second row applies it. */
export function PendingChangeRows({ pendingChange }: { pendingChange: PendingChange }) {
  const translator = useTranslator();
  const { getText } = translator;
  const { cancelPendingChange } = useActions();
  const limits = useAppState((state) => state.data.limits);
  const now = useCurrentTime();
  const { change } = pendingChange;
  const [cancelChange] = useAsyncHandler(() => cancelPendingChange(getChangeKey(change)));

  const title = describeChange(translator, change);
  const readyTime = getReadyTime(limits, pendingChange);
  const isReady = now >= readyTime;
  const waitText = isReady
    ? getText('limits.pending.ready')
    : getText('limits.pending.readyAt', { time: formatDayAndTime(translator, readyTime, now) });
  const cancelButton = (
    <PressableScale
      aria-label={getText('limits.pending.cancelLabel', { change: title })}
      onPress={cancelChange}
      style={styles.cancelButton}
    >
      <AppText color="tint">{getText('common.cancel')}</AppText>
    </PressableScale>
  );

  return (
    <>
      <ListRow
        icon={{ name: 'time', color: isReady ? 'green' : 'gray' }}
        title={title}
        subtitle={
          'range' in change
            ? [formatWeekdays(translator, change.range), waitText].join(DETAIL_SEPARATOR)
            : waitText
        }
        control={cancelButton}
      />
      {isReady && <ApplyRow change={change} />}
    </>
  );
}

function ApplyRow({ change }: { change: LimitChange }) {
  const { getText } = useTranslator();
  const navigation = useStackNavigation();
  const { applyPendingChange } = useActions();
  const [error, setError] = useState<LimitChangeError | null>(null);
  const [applyChange] = useAsyncHandler(async () => {
    if (change.kind === 'import') return navigation.navigate('Import');
    const status = await applyPendingChange(getChangeKey(change));
    setError(status === 'applied' || status === 'pending' ? null : status);
  });
  const errorText = error && getText(`limits.errors.${error}`);
  useAnnouncement(errorText);

  return (
    <ListRow
      icon={{ name: 'checkmark', color: 'violet' }}
      title={getText('limits.pending.apply')}
      titleColor="tint"
      subtitle={errorText ?? undefined}
      onPress={applyChange}
    />
  );
}

/** Shows App Picker's own pending change, so that a choice that waits does not seem lost. */
export function PendingSelectionSection() {
  const { getText } = useTranslator();
  const pendingChange = useAppState(({ data }) => findPendingChange(data.limits, 'selection'));
  const footer = getText('limits.pending.selectionFooter');
  useAnnouncement(pendingChange ? footer : null);
  if (!pendingChange) return null;
  return (
    <ListSection footer={footer}>
      <PendingChangeRows pendingChange={pendingChange} />
    </ListSection>
  );
}

const styles = StyleSheet.create({
  cancelButton: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
