import { HeroMessage } from '../components/HeroMessage';
import { IconTile } from '../components/IconTile';
import { NightScreen } from '../components/NightScreen';
import { PillButton } from '../components/PillButton';
import { useTranslator } from '../i18n/useTranslator';
import { sizes } from '../theme/layout';

interface CrashScreenProps {
  onRetry: () => void;
}

/** Shown in place of the app after a rendering error. */
export function CrashScreen({ onRetry }: CrashScreenProps) {
  const { getText } = useTranslator();
  return (
    <NightScreen actions={<PillButton title={getText('common.tryAgain')} onPress={onRetry} />}>
      <HeroMessage
        illustration={<IconTile name="construct" color="violet" size={sizes.heroIconTile} />}
        title={getText('errors.crash.title')}
        message={getText('errors.crash.message')}
      />
    </NightScreen>
  );
}
