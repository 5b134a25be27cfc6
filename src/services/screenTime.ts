import type { StyleProp, ViewStyle } from 'react-native';

import type { ClockReading } from '../domain/lock/clockReading';
import type { LockJournal } from '../domain/lock/lockJournal';
import type { CreatureForm, PickedItems } from '../domain/records';

export type AuthorizationStatus = 'notDetermined' | 'approved' | 'denied';

export type AuthorizationRefusal =
  'declined' | 'noPasscode' | 'invalidAccount' | 'restricted' | 'offline' | 'unavailable';

export type AuthorizationResult =
  { status: 'approved' } | { status: 'refused'; reason: AuthorizationRefusal };

/** The screen that a Shield button asked the app to open. */
export type ShieldRoute = 'spend' | 'workout';

/** Localized text for the extensions, which replace `%{minutes}` with a formatted number. */
export interface ShieldTexts {
  balanceTitle: string;
  balanceSubtitle: string;
  spendButton: string;
  quickSpendButton: string;
  /** Asks for a second press of the quick spend, while a cached Shield may show "Not now". */
  confirmationSubtitle: string;
  emptyTitle: string;
  emptySubtitle: string;
  workoutButton: string;
  dismissButton: string;
  handOffTitle: string;
  handOffSubtitle: string;
  handOffNotificationTitle: string;
  handOffNotificationBody: string;
  endingNoticeTitle: string;
  endingNoticeBody: string;
}

/** The part of the app's state that the extensions read. */
export interface ShieldSnapshot {
  form: CreatureForm;
  /** The Shield shows this balance less the journal's spends that are not in `importedEventIds`. */
  balanceMinutes: number;
  /** While false, the Shield's second button is "Not now": it records a `keep` event. */
  isQuickSpendEnabled: boolean;
  /** Acknowledges these events: the native layer removes them from the journal. */
  importedEventIds: string[];
  /** BCP 47 tag for number formatting. */
  localeTag: string;
  texts: ShieldTexts;
  widget: WidgetSnapshot;
}

/** What the widgets show beside the form and the balance. */
export interface WidgetSnapshot {
  /** From 0 to 1, toward the next form. */
  progress: number;
  caption: string;
}

export interface ScreenTime {
  /** Reports `notDetermined` in a new process until `requestAuthorization` has run. */
  getAuthorizationStatus(): Promise<AuthorizationStatus>;
  /** Shows no prompt when the app is already approved. */
  requestAuthorization(): Promise<AuthorizationResult>;
  /**
   * Opens the system picker with the items of `token` selected. Items that stay selected keep
   * their order and new ones follow. Resolves to null when the user cancels.
   */
  presentPicker(token: string | null, texts: PickerTexts): Promise<PickedItems | null>;
  /** Locks the items of `token` at `itemIndexes` outside unlock windows. Null locks nothing. */
  applyLock(token: string | null, itemIndexes: number[]): Promise<void>;
  /**
   * Opens or extends the unlock window until `endsAt` and records a `spend` event of `minutes`.
   * Rejects with no change when the relock cannot be scheduled.
   */
  unlock(endsAt: Date, minutes: number): Promise<void>;
  /** Ends the unlock window and records a `relock` event. Does nothing without an open window. */
  relock(): Promise<void>;
  /**
   * Moves the end of the open window to an earlier `endsAt` and records a `shorten` event. Relocks
   * when `endsAt` has passed or cannot be scheduled.
   */
  shortenWindow(endsAt: Date): Promise<void>;
  /** Reads the system's clocks. Unlike `Clock.getMonotonicMs`, they continue across processes. */
  readClock(): Promise<ClockReading>;
  /** Resolves to whether every item of `otherToken` is also in `token`. */
  containsItems(token: string, otherToken: string): Promise<boolean>;
  /**
   * Looks for evidence of a revoked authorization, compares the stored window with both clocks,
   * updates the shield and returns the journal.
   */
  reconcileLock(): Promise<LockJournal>;
  setShieldSnapshot(snapshot: ShieldSnapshot): Promise<void>;
  /** Returns and deletes the Shield's route request; null when none was made in the last 2 min. */
  consumeRouteRequest(): Promise<ShieldRoute | null>;
}

export interface PickerTexts {
  title: string;
  footer: string;
  cancelButton: string;
  doneButton: string;
  reloadButton: string;
}

/** Props of the native view that draws an item's icon and name, which JavaScript cannot read. */
export interface LockedItemLabelProps {
  token: string;
  itemIndex: number;
  style?: StyleProp<ViewStyle>;
}
