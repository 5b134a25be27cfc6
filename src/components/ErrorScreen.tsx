import type { ReactNode } from 'react';

import { HaloIcon } from './HaloIcon';
import { HeroMessage } from './HeroMessage';
import type { IconName } from './Icon';
import { NightScreen } from './NightScreen';

interface ErrorScreenProps {
  icon: IconName;
  title: string;
  message: string;
  actions: ReactNode;
}

/** A failure that replaces the navigator. */
export function ErrorScreen({ icon, title, message, actions }: ErrorScreenProps) {
  return (
    <NightScreen actions={actions}>
      <HeroMessage illustration={<HaloIcon name={icon} />} title={title} message={message} />
    </NightScreen>
  );
}
