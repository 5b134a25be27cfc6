import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { NightScreen } from '../../components/NightScreen';
import { TopBar } from '../../components/TopBar';
import { spacing } from '../../theme/layout';

interface SceneBodyProps {
  onClose: () => void;
  children: ReactNode;
}

/** Takes the place of `SheetBody` under limits, where Spend fills the screen. */
export function SceneBody({ onClose, children }: SceneBodyProps) {
  return (
    <NightScreen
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
