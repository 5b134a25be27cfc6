import type { PermissionProvider } from './permission';

export interface Steps extends PermissionProvider {
  /** Returns the steps since local midnight. */
  todaySteps(): Promise<number>;
  /** Returns the steps between two instants. iOS keeps seven days of data. */
  getStepCount(startTime: Date, endTime: Date): Promise<number>;
}
