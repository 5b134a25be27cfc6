import { StyleSheet, View } from 'react-native';

import { CurrentCreature } from '../../components/CurrentCreature';
import { HeroMessage } from '../../components/HeroMessage';
import { IconTile } from '../../components/IconTile';
import { NightScreen } from '../../components/NightScreen';
import { PillButton } from '../../components/PillButton';
import { TopBar } from '../../components/TopBar';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useTranslator } from '../../hooks/useTranslator';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme/layout';

interface CameraNoticeProps {
  status: 'denied' | 'unavailable' | 'failed';
  onClose: () => void;
  onRetry?: () => void;
}

const CREATURE_SIZE = 240;
const BADGE_SIZE = 56;

export function CameraNotice({ status, onClose, onRetry }: CameraNoticeProps) {
  const { getText } = useTranslator();
  const { operatingSystem } = useServices();
  const [openSettings] = useAsyncHandler(() => operatingSystem.openSettings());
  const actions = (
    <>
      {status === 'denied' && (
        <PillButton title={getText('common.openSystemSettings')} onPress={openSettings} />
      )}
      {onRetry && <PillButton title={getText('common.tryAgain')} onPress={onRetry} />}
      <PillButton
        title={getText('workout.camera.leave')}
        variant={status === 'unavailable' ? 'primary' : 'plain'}
        onPress={onClose}
      />
    </>
  );
  return (
    <NightScreen
      topBar={<TopBar title={getText('titles.workout')} onClose={onClose} />}
      actions={actions}
    >
      <HeroMessage
        illustration={
          <View>
            <CurrentCreature size={CREATURE_SIZE} />
            <View style={styles.badge}>
              <IconTile name="videocam-off" color="coral" size={BADGE_SIZE} />
            </View>
          </View>
        }
        title={getText(`workout.camera.${status}.title`)}
        message={getText(`workout.camera.${status}.message`)}
      />
    </NightScreen>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', left: spacing.lg, bottom: spacing.lg },
});
