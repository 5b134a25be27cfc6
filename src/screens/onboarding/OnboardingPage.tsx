import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn, ReduceMotion } from 'react-native-reanimated';

import { NightScreen } from '../../components/NightScreen';
import { spacing } from '../../theme/layout';
import { FADE_DURATION_MS } from '../../theme/motion';
import { PageDots, type PageName } from './PageDots';

interface OnboardingPageProps {
  /** Null hides the page indicator. */
  name: PageName | null;
  actions: ReactNode;
  children: ReactNode;
}

const PAGE_FADE = FadeIn.duration(FADE_DURATION_MS).reduceMotion(ReduceMotion.Never);

export function OnboardingPage({ name, actions, children }: OnboardingPageProps) {
  return (
    <NightScreen topBar={name && <PageDots pageName={name} />} actions={actions}>
      <Animated.View entering={PAGE_FADE} style={styles.content}>
        {children}
      </Animated.View>
    </NightScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
