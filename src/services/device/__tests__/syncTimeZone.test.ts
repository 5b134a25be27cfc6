import { syncTimeZone } from '../syncTimeZone';

function activateApp(resetCache: () => boolean): void {
  const addStateListener = jest.fn();
  syncTimeZone({ resetCache }, { getState: () => 'background', addStateListener });
  const [listener] = addStateListener.mock.lastCall;
  listener('active');
}

it('resets the cache synchronously when the app becomes active', () => {
  const resetCache = jest.fn(() => true);

  activateApp(resetCache);

  expect(resetCache).toHaveBeenCalledTimes(1);
});

it('logs a failed reset', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementationOnce(() => {});

  activateApp(() => false);

  expect(consoleError).toHaveBeenCalledWith(
    'syncTimeZone failed: Error: resetCache found no Hermes runtime',
  );
  consoleError.mockClear();
});
