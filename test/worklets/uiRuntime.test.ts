import { createUiRuntime } from './uiRuntime';

const FACTOR = 2;

function runOnUiRuntime(worklet) {
  return createUiRuntime(new Set()).copyWorklet(worklet)();
}

function getFactor() {
  return FACTOR;
}

it('runs a worklet with its closure', () => {
  function doubleThree() {
    'worklet';
    return 3 * FACTOR;
  }

  expect(runOnUiRuntime(doubleThree)).toBe(6);
});

it('rejects a call to a function that is not a worklet', () => {
  function callPlainFunction() {
    'worklet';
    return getFactor();
  }

  expect(() => runOnUiRuntime(callPlainFunction)).toThrow('getFactor, which is not a worklet');
});

it('rejects a default parameter that reads the module scope', () => {
  function readDefault(factor = FACTOR) {
    'worklet';
    return factor;
  }

  expect(() => runOnUiRuntime(readDefault)).toThrow('FACTOR is not defined');
});
