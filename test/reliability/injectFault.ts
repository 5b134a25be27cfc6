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
  steps: ['getPermission', 'todaySteps', 'getStepCount'],
  billing: ['buy', 'currentEntitlement'],
};

/**
 * Wraps the storage and native calls of `device`. After `armFault(kind, callIndex)`, the call at
 * `callIndex` rejects (`failure`), or it and all later calls never run (`stop`, a killed process).
 */
export function createFaultInjector(device) {
  let fault = null;
  let callCount = 0;

  function wrapCall(serviceName, methodName) {
    return (...args) => {
      const callIndex = callCount++;
      if (fault?.kind === 'stop' && callIndex >= fault.callIndex) return new Promise(() => {});
      if (fault?.kind === 'failure' && callIndex === fault.callIndex) {
        return Promise.reject(new Error(`Injected failure in ${serviceName}.${methodName}`));
      }
      return device[serviceName][methodName](...args);
    };
  }

  const faultyDevice = { ...device };
  for (const [serviceName, methodNames] of Object.entries(NATIVE_CALLS)) {
    const wrappedMethods = methodNames.map((name) => [name, wrapCall(serviceName, name)]);
    faultyDevice[serviceName] = { ...device[serviceName], ...Object.fromEntries(wrappedMethods) };
  }

  return {
    faultyDevice,
    armFault(kind, callIndex) {
      fault = { kind, callIndex };
      callCount = 0;
    },
    wasFaultReached: () => callCount > fault.callIndex,
  };
}
