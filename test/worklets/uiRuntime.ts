import vm from 'node:vm';

type AnyFunction = (...args: unknown[]) => unknown;

/** What the Babel plugin adds to a worklet. */
interface Worklet extends AnyFunction {
  __closure: object;
  __workletHash: number;
  __initData: { code: string; location: string };
}

export function isAppWorklet(value: unknown): value is Worklet {
  const location = typeof value === 'function' && (value as Worklet).__initData?.location;
  return typeof location === 'string' && !location.includes('/node_modules/');
}

/**
 * Runs worklets as the UI thread does: from their serialized source, in a realm with no module
 * scope, and on a copy of their closure. `libraryValues` exist on both threads and are not copied.
 */
export function createUiRuntime(libraryValues: Set<unknown>) {
  const realm = vm.createContext({});
  const compiledWorklets = new Map<number, AnyFunction>();
  const executedHashes = new Set<number>();
  const copies = new WeakMap<object, unknown>();

  function compileWorklet({ __workletHash, __initData }: Worklet): AnyFunction {
    if (!compiledWorklets.has(__workletHash)) {
      const options = { filename: __initData.location };
      compiledWorklets.set(__workletHash, vm.runInContext(`(${__initData.code})`, realm, options));
    }
    return compiledWorklets.get(__workletHash)!;
  }

  function copyWorklet(worklet: Worklet): AnyFunction {
    const receiver = { __closure: copyValue(worklet.__closure), _recur: runWorklet };

    function runWorklet(...args: unknown[]): unknown {
      executedHashes.add(worklet.__workletHash);
      return compileWorklet(worklet).apply(receiver, args);
    }

    // Reanimated finds a hook's inputs in `__closure`.
    return Object.assign(runWorklet, worklet);
  }

  function createCopy(value: object): unknown {
    if (isAppWorklet(value)) return copyWorklet(value);
    if (typeof value === 'function') {
      return () => {
        throw new Error(`A worklet called ${value.name}, which is not a worklet`);
      };
    }
    if (Array.isArray(value)) return value.map(copyValue);
    // An instance of a class arrives without its prototype.
    return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, copyValue(item)]));
  }

  function copyValue(value: unknown): unknown {
    if (Object(value) !== value || libraryValues.has(value)) return value;
    const source = value as object;
    const isLibraryWorklet = '__workletHash' in source && !isAppWorklet(source);
    if (isLibraryWorklet || '_isReanimatedSharedValue' in source) return source;
    if (!copies.has(source)) copies.set(source, createCopy(source));
    return copies.get(source);
  }

  return { copyWorklet, executedHashes };
}
