import { interceptNativeCalls } from './interceptNativeCalls';

/**
 * Wraps the storage and native calls of `device`. After `armFault(kind, callIndex)`, the call at
 * `callIndex` rejects (`failure`), or it and all later calls never run (`stop`, a killed process).
 */
export function createFaultInjector(device) {
  let fault = null;
  let callCount = 0;

  const faultyDevice = interceptNativeCalls(device, (runCall, callName) => {
    const callIndex = callCount++;
    if (fault?.kind === 'stop' && callIndex >= fault.callIndex) return new Promise(() => {});
    if (fault?.kind === 'failure' && callIndex === fault.callIndex) {
      return Promise.reject(new Error(`Injected failure in ${callName}`));
    }
    return runCall();
  });

  return {
    faultyDevice,
    armFault(kind, callIndex) {
      fault = { kind, callIndex };
      callCount = 0;
    },
    wasFaultReached: () => callCount > fault.callIndex,
  };
}
