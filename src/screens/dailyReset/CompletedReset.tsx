import { useEffect, useEffectEvent } from 'react';

import { PillButton } from '../../components/PillButton';
import { RewardScreen } from '../../components/RewardScreen';
import { RESET_REWARD } from '../../domain/dailyReset';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSpeakCue } from '../../hooks/useSpeakCue';
import { useTranslator } from '../../i18n/useTranslator';
import { useServices } from '../../services/ServicesContext';

interface CompletedResetProps {
  onClose: () => void;
}

export function CompletedReset({ onClose }: CompletedResetProps) {
  const { getText } = useTranslator();
  const { haptics } = useServices();
  const speakCue = useEffectEvent(useSpeakCue());
  const title = getText('dailyReset.completed.title');

  useAnnouncement(title);

  useEffect(() => {
    haptics.playHaptic('success');
    speakCue(title);
  }, [haptics, title]);

  return (
    <RewardScreen
      title={title}
      message={getText('dailyReset.completed.message')}
      reward={RESET_REWARD}
      actions={<PillButton title={getText('common.done')} onPress={onClose} />}
    />
  );
}
