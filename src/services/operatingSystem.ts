export type Unsubscribe = () => void;
export type CancelTimer = () => void;

export interface Clock {
  getCurrentTime(): Date;
  /** Milliseconds from an arbitrary origin. A change of the device's date does not affect it. */
  getMonotonicMs(): number;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}

export interface KeyValueStorage {
  /** After a failed read, `key` reads as null until `reopen`, and a write makes that permanent. */
  getItem(key: string): Promise<string | null>;
  /** Writes one key atomically. */
  setItem(key: string, value: string): Promise<void>;
  removeItems(keys: string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  /** Restores the keys that a failed read has hidden. On the phone, this restarts the JavaScript. */
  reopen(): Promise<void>;
}

/** `inactive` covers system prompts, Control Center and incoming calls. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  getState(): LifecycleState;
  addStateListener(listener: (state: LifecycleState) => void): Unsubscribe;
}

export interface Network {
  isOnline(): Promise<boolean>;
  addOnlineListener(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface DeviceLocale {
  /** BCP 47 tags in the user's order of preference. */
  languageTags: string[];
  uses24HourClock: boolean;
}

export interface OperatingSystem {
  appVersion: string;
  createId(): string;
  getLocale(): DeviceLocale;
  /** True when local times keep an earlier time zone until the app is launched again. */
  isTimeZoneOutdated(): boolean;
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Calls `listener` once for each link that opens the app, including one that launched it. */
  addUrlListener(listener: (url: string) => void): Unsubscribe;
  hideSplashScreen(): void;
  setKeepAwake(isEnabled: boolean): Promise<void>;
  /** Writes a handled error to the device's own log. */
  logError(operationName: string, error: unknown): void;
}
