import type { FallbackProps } from 'react-error-boundary';

import { ErrorScreen } from '../components/ErrorScreen';
import { PillButton } from '../components/PillButton';
import { StandaloneScreen } from '../components/StandaloneScreen';
import { useTranslator } from '../hooks/useTranslator';

/** Shown in place of the app after a rendering error. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { getText } = useTranslator();
  return (
    <StandaloneScreen>
      <ErrorScreen
        icon="construct"
        title={getText('errors.crash.title')}
        message={getText('errors.crash.message')}
        actions={
          <PillButton title={getText('common.tryAgain')} onPress={() => resetErrorBoundary()} />
        }
      />
    </StandaloneScreen>
  );
}
