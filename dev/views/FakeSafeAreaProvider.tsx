import { useContext, type PropsWithChildren } from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { PhoneModelContext } from '../phone/phoneModels';

/** Reports the frame and insets of the simulated phone in place of the window's. */
export function FakeSafeAreaProvider({ children }: PropsWithChildren) {
  const { frame, insets } = useContext(PhoneModelContext);
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
