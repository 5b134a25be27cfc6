import { startOfSecond } from 'date-fns/startOfSecond';

import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { hasAnyLimit } from '../../domain/limits/limits';
import { getLockedItemIndexes } from '../../domain/lock/selection';
import type { AppData } from '../../domain/records';
import { calculateRefundMinutes } from '../../domain/wallet/wallet';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useTranslator } from '../../hooks/useTranslator';
import type { Translator } from '../../i18n/translator';
import { useStackNavigation } from '../../navigation/routes';
import { selectLockStatus } from '../../store/selectors';
import { useActions, useAppState } from '../../store/StoreContext';

/** Summarizes the items that are really locked: "1 group", or "3 items" for mixed kinds. */
function describeLockedItems({ getText }: Translator, data: AppData): string {
  const { lockSelection, entitlement } = data;
  if (!lockSelection || lockSelection.isRevoked) return getText('settings.lock.none');

  const itemKinds = getLockedItemIndexes(lockSelection, entitlement.tier).map(
    (index) => lockSelection.itemKinds[index],
  );
  const commonKind = new Set(itemKinds).size === 1 ? itemKinds[0] : undefined;
  return getText(`settings.lock.itemCounts.${commonKind ?? 'mixed'}`, { count: itemKinds.length });
}

export function LockSection() {
  const translator = useTranslator();
  const { getText } = translator;
  const navigation = useStackNavigation();
  const summary = useAppState((state) => describeLockedItems(translator, state.data));
  const lockStatus = useAppState(selectLockStatus);
  const hasLimit = useAppState(({ data }) => hasAnyLimit(data.limits.rules));
  return (
    <ListSection header={getText('titles.appPicker')}>
      <ListRow
        icon={{ name: 'apps', color: 'violet' }}
        title={getText('settings.lock.edit')}
        value={summary}
        hasChevron
        onPress={() => navigation.navigate('AppPicker')}
      />
      <ListRow
        icon={{ name: 'hourglass', color: 'amber' }}
        title={getText('titles.limits')}
        value={getText(hasLimit ? 'limits.on' : 'limits.off')}
        hasChevron
        onPress={() => navigation.navigate('Limits')}
      />
      {lockStatus === 'unlocked' && <RelockRow />}
    </ListSection>
  );
}

function RelockRow() {
  const { getText } = useTranslator();
  const [relockApps] = useAsyncHandler(useActions().relockApps);
  const wallet = useAppState((state) => state.data.wallet);
  // The journal records a relock in whole seconds.
  const minutes = calculateRefundMinutes(wallet, startOfSecond(useCurrentTime()));
  return (
    <ListRow
      icon={{ name: 'lock-closed', color: 'amber' }}
      title={getText('common.relockNow')}
      value={minutes > 0 ? getText('settings.lock.refund', { minutes }) : undefined}
      onPress={relockApps}
    />
  );
}
