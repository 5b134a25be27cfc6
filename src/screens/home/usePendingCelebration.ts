import { useEffect, useRef } from 'react';

import { getPendingCelebration } from '../../domain/creature/celebration';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useStackNavigation } from '../../navigation/routes';
import { useAppState } from '../../store/StoreContext';

/**
 * Opens a pending celebration when Home is visible. One that the user leaves before its reveal
 * stays pending, and waits for the next gain of light or the next launch.
 */
export function usePendingCelebration(): void {
  const navigation = useStackNavigation();
  const isVisible = useIsScreenVisible();
  const light = useAppState(({ data }) => data.creature.light);
  const celebration = useAppState(({ data }) => getPendingCelebration(data.creature));
  const lastOpenedLightRef = useRef<number | null>(null);

  useEffect(() => {
    if (!isVisible || celebration === null || lastOpenedLightRef.current === light) return;
    lastOpenedLightRef.current = light;
    navigation.navigate('Celebration', { celebration });
  }, [celebration, isVisible, light, navigation]);
}
