import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import { createFakeLifecycle } from '../../../../dev/operatingSystem.fake';
import { reloadOnTimeZoneChange } from '../reloadOnTimeZoneChange';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn(async () => {}) }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

/** Launches in New York, then returns from the background in `timeZone`. */
function resumeInTimeZone(timeZone) {
  const lifecycle = createFakeLifecycle();
  getCalendars.mockReturnValue([{ timeZone: 'America/New_York' }]);
  reloadOnTimeZoneChange(lifecycle);
  lifecycle.setState('background');
  getCalendars.mockReturnValue([{ timeZone }]);
  lifecycle.setState('active');
}

it('reloads when the app returns in another time zone', () => {
  resumeInTimeZone('Europe/Madrid');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it('keeps running when the time zone is unchanged', () => {
  resumeInTimeZone('America/New_York');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});
