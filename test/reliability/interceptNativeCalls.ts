const NATIVE_CALLS = {
  storage: ['getItem', 'setItem'],
  screenTime: [
    'getAuthorizationStatus',
    'requestAuthorization',
    'presentPicker',
    'applyLock',
    'unlock',
    'relock',
    'reconcileLock',
    'setShieldSnapshot',
    'consumeRouteRequest',
  ],
  notifications: ['getPermission', 'requestPermission', 'scheduleReminder', 'cancelReminder'],
  steps: ['getPermission', 'requestPermission', 'todaySteps', 'getStepCount'],
  billing: ['buy', 'redeem', 'restore', 'currentEntitlement'],
};

/** Returns a copy of `device` whose storage and native calls run `interceptCall(runCall, callName)`. */
export function interceptNativeCalls(device, interceptCall) {
  const interceptedDevice = { ...device };
  for (const [serviceName, methodNames] of Object.entries(NATIVE_CALLS)) {
    const service = device[serviceName];
    interceptedDevice[serviceName] = { ...service };
    for (const methodName of methodNames) {
      interceptedDevice[serviceName][methodName] = (...args) =>
        interceptCall(() => service[methodName](...args), `${serviceName}.${methodName}`);
    }
  }
  return interceptedDevice;
}
