import { useState } from 'react';

import { useServices } from '../services/ServicesContext';
import { useVisibleInterval } from './useVisibleInterval';

/** Returns the time, and renders again each second while the screen is visible. */
export function useCurrentTime(): Date {
  const { clock } = useServices();
  const [currentTime, setCurrentTime] = useState(() => clock.getCurrentTime());
  useVisibleInterval(() => setCurrentTime(clock.getCurrentTime()), 1_000);
  return currentTime;
}
