import { useEffect, useState } from 'react';

import type { Clock } from '../../src/services/operatingSystem';

export function useDeviceTime(clock: Clock): Date {
  const [time, setTime] = useState(() => clock.getCurrentTime());
  useEffect(() => clock.startTimer(() => setTime(clock.getCurrentTime()), 1_000), [clock, time]);
  return time;
}
