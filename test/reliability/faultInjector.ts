import { interceptCalls } from '../../src/services/interceptCalls';

const NEVER = new Promise(() => {});

/**
 * Records every call of `device` that returns a promise, so no list of native calls is needed. With
 * a `fault` from an earlier recording, the call at its `callIndex` rejects (`failure`) or never runs
 * (`hang`), or that call and all later ones never run (`stop`, a killed process).
 */
export function createFaultInjector(device) {
  const callNames: string[] = [];
  let fault = null;
  let isStopped = false;

  function injectFault() {
    isStopped = fault.kind === 'stop';
    return fault.kind === 'failure' ? Promise.reject(new Error('Injected failure')) : NEVER;
  }

  const faultyDevice = interceptCalls(device, (runCall, serviceName, methodName) => {
    const callName = `${serviceName}.${methodName}`;
    if (isStopped && fault.asyncCallNames.includes(callName)) return NEVER;
    const isFaulty = callNames.length === fault?.callIndex && callName === fault.callName;
    const result = isFaulty ? injectFault() : runCall();
    if (result instanceof Promise) callNames.push(callName);
    return result;
  });

  return {
    faultyDevice,
    callNames,
    startRecording(nextFault) {
      fault = nextFault;
      callNames.length = 0;
    },
  };
}
