import { createFakeLifecycle } from '../../../../dev/operatingSystem.fake';

const mockReloadApp = jest.fn(async () => {});
const mockGetCalendars = jest.fn();

jest.mock('expo', () => ({ reloadAppAsync: mockReloadApp }));
jest.mock('expo-localization', () => ({ getCalendars: mockGetCalendars }));
jest.mock('react-native-vision-camera', () => ({
  Camera: { getAvailableCameraDevices: () => [] },
}));
jest.mock('react-native-worklets-core', () => ({}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.resetModules();
});

/** Launches in New York, then returns from the background in `timeZone`. */
function resumeInTimeZone(timeZone) {
  const lifecycle = createFakeLifecycle();
  mockGetCalendars.mockReturnValue([{ timeZone: 'America/New_York' }]);
  jest.requireActual('../reloadOnTimeZoneChange').reloadOnTimeZoneChange(lifecycle);
  lifecycle.setState('background');
  mockGetCalendars.mockReturnValue([{ timeZone }]);
  lifecycle.setState('active');
}

it('reloads when the app returns in another time zone', () => {
  resumeInTimeZone('Europe/Madrid');

  expect(mockReloadApp).toHaveBeenCalledTimes(1);
});

it('keeps running when the time zone is unchanged', () => {
  resumeInTimeZone('America/New_York');

  expect(mockReloadApp).not.toHaveBeenCalled();
});

it('does not reload a runtime that has loaded the camera', async () => {
  await jest.requireActual('../lazyCamera').lazyCamera.getPermission();

  resumeInTimeZone('Europe/Madrid');

  expect(mockReloadApp).not.toHaveBeenCalled();
});
