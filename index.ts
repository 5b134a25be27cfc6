import Ionicons from '@expo/vector-icons/Ionicons';
import { registerRootComponent } from 'expo';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import * as Font from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { defineTask } from 'expo-task-manager';
import { createElement } from 'react';

import { App } from './App';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { createAppStore } from './src/store/createAppStore';

const STEP_TASK_NAME = 'refresh-steps';

const services = createDeviceServices();
const store = createAppStore(services);
const { logError } = services.operatingSystem;

// A task must be defined at module scope, because it can run with no component mounted.
defineTask(STEP_TASK_NAME, async () => {
  try {
    await store.actions.refreshSteps();
    await store.actions.archiveHistory();
    const { hasStepReadError } = store.getState();
    return hasStepReadError ? BackgroundTaskResult.Failed : BackgroundTaskResult.Success;
  } catch (error) {
    logError('refreshSteps', error);
    return BackgroundTaskResult.Failed;
  }
});
registerTaskAsync(STEP_TASK_NAME).catch((error) => logError('registerStepTask', error));

SplashScreen.preventAutoHideAsync().catch((error) => logError('keepSplashScreen', error));
// @expo/vector-icons does not detect an embedded font, so its own copy loads behind the splash.
Font.loadAsync(Ionicons.font).catch((error) => logError('loadIconFont', error));

registerRootComponent(() => createElement(App, { services, store }));
