import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { HeroMessage } from '../../components/HeroMessage';
import { NightCard } from '../../components/NightCard';
import { spacing } from '../../theme/layout';

/** The opening card of a page under Settings. */
export function PageHeader(props: ComponentProps<typeof HeroMessage>) {
  return (
    <NightCard style={styles.card}>
      <HeroMessage {...props} />
    </NightCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xl },
});
