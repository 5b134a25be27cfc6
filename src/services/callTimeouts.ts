import { interceptCalls } from './interceptCalls';
import type { Clock } from './operatingSystem';
import type { Services, StoreServices } from './services';

export const CALL_TIMEOUT_MS = 10_000;

export class CallTimeoutError extends Error {
  override name = 'CallTimeoutError';

  constructor(callName: string) {
    super(`${callName} did not answer within ${CALL_TIMEOUT_MS} ms`);
  }
}

/** The calls that wait for the user. Every other asynchronous call has a timeout. */
const UNLIMITED_CALLS: { [Name in keyof Services]?: (keyof Services[Name])[] } = {
  alerts: ['requestConfirmation'],
  // The paid tier's screen limits its wait for `getPlans` itself, and accepts a late answer.
  billing: ['getPlans', 'buy', 'redeem', 'restore', 'showManageSubscriptions'],
  camera: ['requestPermission'],
  files: ['shareFile', 'pickFile'],
  notifications: ['requestPermission'],
  screenTime: ['requestAuthorization', 'presentPicker'],
  steps: ['requestPermission'],
};

/** Returns `services` with each asynchronous call rejecting after `CALL_TIMEOUT_MS`. */
export function addCallTimeouts<Given extends StoreServices>(services: Given): Given {
  return interceptCalls(services, (runCall, serviceName, methodName) => {
    const result = runCall();
    const unlimitedNames: PropertyKey[] = UNLIMITED_CALLS[serviceName as keyof Services] ?? [];
    if (!(result instanceof Promise) || unlimitedNames.includes(methodName)) return result;
    return limitDuration(result, services.clock, `${serviceName}.${methodName}`);
  });
}

function limitDuration(call: Promise<unknown>, clock: Clock, callName: string): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const rejectCall = () => reject(new CallTimeoutError(callName));
    const cancelTimer = clock.startTimer(rejectCall, CALL_TIMEOUT_MS);
    call.finally(cancelTimer).then(resolve, reject);
  });
}
