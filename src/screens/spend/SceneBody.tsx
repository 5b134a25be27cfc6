import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { NightScreen } from '../../components/NightScreen';
import { TopBar } from '../../components/TopBar';
import { spacing } from '../../theme/layout';

interface SceneBodyProps {
  stepName: string;
  onClose: () => void;
  children: ReactNode;
}

/** Takes the place of `SheetBody` under limits, where Spend fills the screen. */
export function SceneBody({ stepName, onClose, children }: SceneBodyProps) {
  return (
    <NightScreen
      stepName={stepName}
      topBar={<TopBar onClose={onClose} />}
      hasNarrowMargins
      contentStyle={styles.content}
    >
      {children}
    </NightScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
