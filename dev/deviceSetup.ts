import type { LimitRules } from '../src/domain/limits/limits';
import type { PlanId } from '../src/domain/records';
import type { PermissionStatus } from '../src/services/permission';
import type { AuthorizationRefusal } from '../src/services/screenTime';
import type { ScriptedOutcome } from './billing.fake';

/** The state of the fake device before the app launches. */
export interface DeviceSetup {
  /** `empty` is a fresh install. The fields down to `plan` describe the `sample` data. */
  storedData: 'sample' | 'empty' | 'invalid' | 'newerVersion';
  /** Ids from `SAMPLE_ITEMS`. More than one without a `plan` is a lapse. */
  lockedItemIds: string[];
  /** Added to what the sample history earns, like `light`. */
  balanceMinutes: number;
  light: number;
  creatureName: string | null;
  historyDayCount: number;
  isOnboarded: boolean;
  hasAcceptedWorkoutDisclaimer: boolean;
  hasCompletedReset: boolean;
  limitRules: Partial<LimitRules>;
  plan: PlanId | null;
  todayStepCount: number;
  cameraPermission: PermissionStatus;
  stepsPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  authorizationRefusal: AuthorizationRefusal | null;
  billingOutcome: ScriptedOutcome;
  languageTags: string[];
  /** ISO timestamp; null for the host's time. */
  startTime: string | null;
}

/** An onboarded free user with one locked app and nothing earned. */
export const DEFAULT_SETUP: DeviceSetup = {
  storedData: 'sample',
  lockedItemIds: ['glimpse'],
  balanceMinutes: 0,
  light: 0,
  creatureName: null,
  historyDayCount: 0,
  isOnboarded: true,
  hasAcceptedWorkoutDisclaimer: true,
  hasCompletedReset: false,
  limitRules: {},
  plan: null,
  todayStepCount: 0,
  cameraPermission: 'granted',
  stepsPermission: 'granted',
  notificationPermission: 'granted',
  authorizationRefusal: null,
  billingOutcome: 'ok',
  languageTags: ['en-US'],
  startTime: null,
};

export const FRESH_INSTALL: Partial<DeviceSetup> = {
  storedData: 'empty',
  cameraPermission: 'notDetermined',
  stepsPermission: 'notDetermined',
  notificationPermission: 'notDetermined',
};
