import { PillButton } from '../../components/PillButton';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useTranslator } from '../../hooks/useTranslator';
import { useStackNavigation } from '../../navigation/routes';
import { useActions } from '../../store/StoreContext';

/** Leaves Spend, and counts the choice for Activity. */
export function KeepButton() {
  const { getText } = useTranslator();
  const navigation = useStackNavigation();
  const { recordKeepEvent } = useActions();
  const [keepMinutes] = useAsyncHandler(async () => {
    if (!navigation.isFocused()) return;
    navigation.goBack();
    await recordKeepEvent();
  });
  return <PillButton title={getText('spend.keep')} onPress={keepMinutes} />;
}
