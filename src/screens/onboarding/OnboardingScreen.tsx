import { useState } from 'react';

import type { RouteParameters, ScreenProps } from '../../navigation/routes';
import { HealthPage } from './HealthPage';
import { NotificationsPage } from './NotificationsPage';
import type { PageName } from './PageDots';
import { ScreenTimePage } from './ScreenTimePage';
import { WelcomePage } from './WelcomePage';

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>) {
  const [pageName, setPageName] = useState<PageName>('welcome');

  /** Replaces the whole stack, so that Back cannot return to onboarding. */
  function resetStack(routeNames: (keyof RouteParameters)[]): void {
    navigation.reset({
      index: routeNames.length - 1,
      routes: routeNames.map((name) => ({ name })),
    });
  }

  switch (pageName) {
    case 'welcome':
      return <WelcomePage onContinue={() => setPageName('health')} />;
    case 'health':
      return <HealthPage onContinue={() => setPageName('screenTime')} />;
    case 'screenTime':
      return (
        <ScreenTimePage
          onContinue={() => setPageName('notifications')}
          onSkip={() => resetStack(['Home'])}
        />
      );
    case 'notifications':
      return <NotificationsPage onContinue={() => resetStack(['Home', 'AppPicker'])} />;
  }
}
