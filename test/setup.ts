const START_TIME = new Date('2027-01-09T10:00:00Z');
/** Reanimated computes every frame under Jest, so a low frame rate keeps the tests fast. */
const FRAME_INTERVAL_MS = 50;

let consoleError: jest.SpyInstance;

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  jest
    .spyOn(global, 'requestAnimationFrame')
    .mockImplementation((callback) =>
      setTimeout(() => callback(performance.now()), FRAME_INTERVAL_MS),
    );
  consoleError = jest.spyOn(console, 'error');
});

afterEach(() => {
  const errorCalls = [...consoleError.mock.calls];
  consoleError.mockRestore();
  jest.clearAllTimers();
  expect(errorCalls).toEqual([]);
});
