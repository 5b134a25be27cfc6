import type { IconName } from '../../../components/Icon';
import type { RangeTotals } from '../../../domain/history/periodReport';
import type { Palette } from '../../../theme/colors';

export type SeriesName = keyof RangeTotals['minutes'];

/** Each series has an icon as well as a color, in the bars and in the readout. */
export const SERIES_STYLES: Record<SeriesName, { icon: IconName; color: keyof Palette }> = {
  reps: { icon: 'barbell', color: 'workoutSeries' },
  steps: { icon: 'footsteps', color: 'steps' },
  reset: { icon: 'sunny', color: 'resetSeries' },
  open: { icon: 'lock-open', color: 'openSeries' },
};
