import { useAsyncHandler } from '../hooks/useAsyncHandler';
import { useTranslator } from '../hooks/useTranslator';
import { useActions, useAppState } from '../store/StoreContext';
import { IconButton } from './IconButton';

export function SpokenCuesButton() {
  const { getText } = useTranslator();
  const { setSpokenCuesEnabled } = useActions();
  const isEnabled = useAppState((state) => state.data.settings.spokenCuesEnabled);
  const [toggleCues] = useAsyncHandler(() => setSpokenCuesEnabled(!isEnabled));
  return (
    <IconButton
      icon={isEnabled ? 'volume-high' : 'volume-mute'}
      label={getText(isEnabled ? 'common.muteCues' : 'common.unmuteCues')}
      onPress={toggleCues}
    />
  );
}
