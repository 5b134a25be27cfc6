import type { ComponentProps } from 'react';

import { HeroMessage } from '../../components/HeroMessage';
import { StarField } from '../../components/StarField';
import { NightCard } from './NightCard';

/** The opening card of a page under Settings. */
export function PageHeader(props: ComponentProps<typeof HeroMessage>) {
  return (
    <NightCard>
      <StarField />
      <HeroMessage {...props} />
    </NightCard>
  );
}
