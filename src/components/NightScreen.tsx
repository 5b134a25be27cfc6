import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { useScrollReset } from '../hooks/useScrollReset';
import type { Gradient } from '../theme/colors';
import { spacing } from '../theme/layout';
import { NightBackground } from './NightBackground';

interface NightScreenProps {
  gradient?: Gradient;
  /** Stays above the scrolling content; usually a `TopBar`. */
  topBar?: ReactNode;
  /** The screen's buttons. They stay below the content, or scroll with it at large text sizes. */
  actions?: ReactNode;
  /** Keeps `actions` below the content at every text size. Their text must have a size limit. */
  hasFixedActions?: boolean;
  hasNarrowMargins?: boolean;
  /** Names the content of a screen that has several steps. Each step starts at the top. */
  stepName?: string;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A full screen under the night sky. Its content is centered, and scrolls when it overflows. */
export function NightScreen({
  gradient,
  topBar,
  actions,
  hasFixedActions,
  hasNarrowMargins,
  stepName,
  contentStyle,
  children,
}: NightScreenProps) {
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const scrollViewRef = useScrollReset(stepName);
  const scrollsActions = isLargeText && !hasFixedActions;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingBottom: Math.max(insets.bottom, spacing.lg),
  };
  const marginStyle = {
    paddingHorizontal: hasNarrowMargins || isLargeText ? spacing.lg : spacing.xl,
  };
  const actionsView = actions && <View style={[styles.actions, marginStyle]}>{actions}</View>;
  return (
    <NightBackground gradient={gradient} style={safeAreaStyle}>
      {topBar}
      <ScrollView
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View style={[styles.content, marginStyle, contentStyle]}>{children}</View>
        {scrollsActions && actionsView}
      </ScrollView>
      {!scrollsActions && actionsView}
    </NightBackground>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.md,
  },
  actions: { gap: spacing.sm, paddingTop: spacing.sm },
});
