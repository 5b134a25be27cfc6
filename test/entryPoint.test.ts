import AsyncStorage from '@react-native-async-storage/async-storage';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { Pedometer } from 'expo-sensors';
import { defineTask } from 'expo-task-manager';

import '../index';
import { APP_DATA_KEY } from '../src/storage/appDataStorage';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: () => ({
    reconcileLock: async () => JSON.stringify({ events: [], hasSnapshot: false }),
    readClock: async () => JSON.stringify({ wallSeconds: 0, monotonicSeconds: 0 }),
    applyLock: async () => {},
    setShieldSnapshot: async () => {},
  }),
  requireNativeView: jest.fn(),
}));
jest.mock('@notifee/react-native', () => ({
  AuthorizationStatus: {},
  cancelNotification: async () => {},
  onForegroundEvent: jest.fn(),
  onBackgroundEvent: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-sensors', () => ({
  Pedometer: {
    isAvailableAsync: jest.fn(async () => true),
    getPermissionsAsync: async () => ({ status: 'granted' }),
    getStepCountAsync: async () => ({ steps: 2400 }),
  },
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
// A reload is unsafe after either import, and Recovery's Retry reloads.
jest.mock('react-native-vision-camera', () => {
  throw new Error('The entry point must not import VisionCamera');
});
jest.mock('react-native-worklets-core', () => {
  throw new Error('The entry point must not import worklets-core');
});

const [taskName, runStepTask] = (defineTask as jest.Mock).mock.lastCall;

it('registers the task that it defines', () => {
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName);
});

it('records steps without crediting them, with no component mounted', async () => {
  expect(await runStepTask()).toBe(BackgroundTaskResult.Success);

  const storedDocument = JSON.parse((await AsyncStorage.getItem(APP_DATA_KEY)) ?? '');
  expect(storedDocument.data.stepDays).toMatchObject([{ steps: 2400, thousandsCredited: 0 }]);
});

it('logs an error of the step task and reports the failure to iOS', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest.mocked(Pedometer.isAvailableAsync).mockRejectedValueOnce(new Error('No sensor'));

  expect(await runStepTask()).toBe(BackgroundTaskResult.Failed);

  expect(consoleError).toHaveBeenCalledWith('getStepsPermission failed: Error: No sensor');
  consoleError.mockClear();
});
