import { millisecondsInMinute } from 'date-fns/constants';
import { isEqual } from 'date-fns/isEqual';
import { startOfDay } from 'date-fns/startOfDay';
import { useState } from 'react';

import { useVisibleInterval } from '../../hooks/useVisibleInterval';
import { useServices } from '../../services/ServicesContext';

/** Returns the start of the local day. The object changes only with the date or the time zone. */
export function useToday(): Date {
  const { clock } = useServices();
  const getDayStart = () => startOfDay(clock.getCurrentTime());
  const [today, setToday] = useState(getDayStart);

  useVisibleInterval(() => {
    const dayStart = getDayStart();
    if (!isEqual(dayStart, today)) setToday(dayStart);
  }, millisecondsInMinute);

  return today;
}
