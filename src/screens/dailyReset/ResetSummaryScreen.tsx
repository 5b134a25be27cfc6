import { useEffect, useEffectEvent } from 'react';

import { PillButton } from '../../components/PillButton';
import { RewardScreen } from '../../components/RewardScreen';
import { RESET_REWARD } from '../../domain/dailyReset/dailyReset';
import { RESET_MOVES } from '../../domain/dailyReset/resetMoves';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSpeakCue } from '../../hooks/useSpeakCue';
import { useTranslator } from '../../hooks/useTranslator';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useAppState } from '../../store/StoreContext';

export function ResetSummaryScreen({ navigation }: ScreenProps<'ResetSummary'>) {
  const { getText, formatNumber } = useTranslator();
  const { haptics } = useServices();
  const balanceMinutes = useAppState((state) => state.data.wallet.balanceMinutes);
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
      extraStats={[
        { value: formatNumber(RESET_MOVES.length), label: getText('dailyReset.progress') },
        {
          value: getText('common.minutes', { minutes: balanceMinutes }),
          label: getText('home.balance'),
        },
      ]}
      actions={<PillButton title={getText('common.done')} onPress={navigation.goBack} />}
    />
  );
}
