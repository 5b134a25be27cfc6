import { useState } from 'react';

import { InlineNotice } from '../../components/InlineNotice';
import { PillButton } from '../../components/PillButton';
import { MAX_ITEMS_PER_KIND, type SelectionValidity } from '../../domain/lock/selection';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useAuthorizationRequest } from '../../hooks/useAuthorizationRequest';
import { useTranslator } from '../../hooks/useTranslator';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { selectLockStatus } from '../../store/selectors';
import { useActions, useAppState } from '../../store/StoreContext';
import { HeroCard } from './HeroCard';

/** `emptied` is an empty choice while a lock is on: the user has unticked every item. */
type Rejection = Exclude<SelectionValidity, 'valid'> | 'emptied';

/** The lock's status, the button that opens the system picker, and why an attempt changed nothing. */
export function PickerCard() {
  const { getText } = useTranslator();
  const navigation = useStackNavigation();
  const { haptics } = useServices();
  const { pickItems } = useActions();
  const lockStatus = useAppState(selectLockStatus);
  const [rejection, setRejection] = useState<Rejection | null>(null);
  const isNewSelection = lockStatus === 'empty' || lockStatus === 'revoked';

  const [openPicker] = useAsyncHandler(async () => {
    setRejection(null);
    const result = await pickItems();
    // The user can leave the screen while the lock is being applied.
    if (result === 'cancelled' || result === 'pending' || !navigation.isFocused()) return;
    if (result === 'valid') {
      haptics.playHaptic('success');
      navigation.popTo('Home');
      return;
    }
    setRejection(result === 'empty' && !isNewSelection ? 'emptied' : result);
    if (result === 'requiresPro') navigation.navigate('PaidTier', { isForPendingItems: true });
  });
  const { startRequest, refusal } = useAuthorizationRequest(openPicker);

  const buttonKey = isNewSelection ? 'common.chooseApps' : 'appPicker.change';

  return (
    <HeroCard
      title={getText(`appPicker.${lockStatus}.title`)}
      message={getText(`appPicker.${lockStatus}.message`)}
    >
      {refusal && <InlineNotice message={getText(`authorizationRefusals.${refusal}`)} />}
      {!refusal && rejection && (
        <InlineNotice
          tone="info"
          message={getText(`appPicker.results.${rejection}`, { limit: MAX_ITEMS_PER_KIND })}
        />
      )}
      <PillButton title={getText(refusal ? 'common.retry' : buttonKey)} onPress={startRequest} />
    </HeroCard>
  );
}
