import type { RepGrade } from '../../records';
import type { ArmSample } from './armSample';

const MIN_TRAVEL = 0.4;

export function createLiftDetector(minFullHeight: number): (sample: ArmSample) => RepGrade | null {
  let low = Infinity;
  let peak = -Infinity;

  return function detectRep({ height }) {
    if (height < low && peak - low < MIN_TRAVEL) low = peak = height;
    peak = Math.max(peak, height);
    if (peak - low < MIN_TRAVEL || height > (low + peak) / 2) return null;
    const grade = peak >= minFullHeight ? 'full' : 'partial';
    low = peak = height;
    return grade;
  };
}
