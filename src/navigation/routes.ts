import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Celebration } from '../domain/creature/celebration';
import type { QuietRange, SettingName } from '../domain/limits/limits';
import type { ResetRun, WorkoutSession } from '../domain/records';

export type RouteParameters = {
  Onboarding: undefined;
  NotificationOffer: undefined;
  Home: undefined;
  AppPicker: undefined;
  /** `offersSpend` is true when the user came to earn minutes for an app that they want to open. */
  Workout: { offersSpend: boolean };
  SessionSummary: { session: WorkoutSession; offersSpend: boolean };
  Spend: undefined;
  DailyReset: undefined;
  ResetRun: { run: ResetRun };
  ResetSummary: undefined;
  Celebration: { celebration: Celebration };
  Sky: undefined;
  /** `index` is into `CONSTELLATION_IDS`. */
  Constellation: { index: number };
  SkyCredits: undefined;
  CreatureName: undefined;
  /** `isForPendingItems` is true when an over-limit choice opened the screen. */
  PaidTier: { isForPendingItems: boolean } | undefined;
  Activity: undefined;
  Ledger: undefined;
  Forms: undefined;
  Settings: undefined;
  Limits: undefined;
  LimitSetting: { name: SettingName };
  /** Without `range`, the screen adds one. */
  QuietRange: { range?: QuietRange };
  Language: undefined;
  HealthNotice: undefined;
  Privacy: undefined;
  EarningGuide: undefined;
  Export: undefined;
  Import: undefined;
  ImportResult: undefined;
};

export type ScreenProps<Name extends keyof RouteParameters> = NativeStackScreenProps<
  RouteParameters,
  Name
>;

export function useStackNavigation() {
  return useNavigation<NativeStackNavigationProp<RouteParameters>>();
}
