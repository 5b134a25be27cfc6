import { interceptCalls } from '../src/services/interceptCalls';
import { createFakes, type FakeDevice } from './createFakes';
import { DEFAULT_SETUP } from './deviceSetup';

type Method = (...args: unknown[]) => unknown;

const NEVER = new Promise<never>(() => {});

/**
 * Returns `device` as one process of the app sees it, with the device's delays and faults. After
 * `killProcess`, nothing that the process does reaches the device, and no timer, listener or answer
 * reaches the process.
 */
export function startProcess(device: FakeDevice) {
  const { clock, nativeCalls } = device;
  /** The results that are functions: each cancels a timer or removes a listener. */
  const cleanups = new Set<Method>();
  /** Absorbs the calls of a killed process, such as those of React's unmount code. */
  let discardedDevice: Record<string, object> | null = null;

  async function deliverAnswer(answer: Promise<unknown>): Promise<unknown> {
    await Promise.allSettled([answer]);
    const { delayMs } = nativeCalls.store.getState();
    if (delayMs > 0) await new Promise<void>((resolve) => clock.startTimer(resolve, delayMs));
    return discardedDevice ? NEVER : answer;
  }

  function runLiveCall(runCall: () => unknown, callName: string): unknown {
    const fault = nativeCalls.store.getState().faults[callName];
    if (fault === 'hang') return NEVER;
    if (fault === 'failure') return Promise.reject(new Error(`Simulated failure of ${callName}`));

    const result = runCall();
    if (typeof result === 'function') cleanups.add(result as Method);
    if (!(result instanceof Promise)) return result;
    nativeCalls.history.push(callName);
    return deliverAnswer(result);
  }

  device.screenTime.restartProcess();
  void device.storage.reopen();

  const services = interceptCalls(device, (runCall, serviceName, methodName, args) => {
    if (!discardedDevice) return runLiveCall(runCall, `${serviceName}.${methodName}`);
    const result = (discardedDevice[serviceName] as Record<string, Method>)[methodName]?.(...args);
    if (typeof result === 'function') result();
    return result instanceof Promise ? deliverAnswer(result) : result;
  });

  function killProcess(): void {
    discardedDevice ??= createFakes(DEFAULT_SETUP);
    cleanups.forEach((runCleanup) => runCleanup());
    cleanups.clear();
  }

  return { services, killProcess };
}
