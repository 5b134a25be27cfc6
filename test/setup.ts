const START_TIME = new Date('2027-01-09T10:00:00Z');

let consoleError: jest.SpyInstance;

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  consoleError = jest.spyOn(console, 'error');
});

afterEach(() => {
  const errorCalls = [...consoleError.mock.calls];
  consoleError.mockRestore();
  jest.clearAllTimers();
  expect(errorCalls).toEqual([]);
});
