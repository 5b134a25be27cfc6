import { createStore } from 'zustand/vanilla';

/** A `failure` rejects and a `hang` never answers. Neither has the call's effect. */
export type CallFault = 'failure' | 'hang';

interface NativeCallsState {
  /** Added to the answer of every asynchronous call. */
  delayMs: number;
  /** By call name, such as `screenTime.applyLock`. A fault lasts until it is removed. */
  faults: Partial<Record<string, CallFault>>;
}

/** The conditions under which the app's calls reach the fake device. */
export function createNativeCalls() {
  const store = createStore<NativeCallsState>(() => ({ delayMs: 0, faults: {} }));
  return {
    store,
    /** The name of each asynchronous call so far, in order. */
    history: [] as string[],
    setFault(callName: string, fault: CallFault | undefined): void {
      store.setState(({ faults }) => ({ faults: { ...faults, [callName]: fault } }));
    },
  };
}
