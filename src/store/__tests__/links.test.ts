import { launchStore } from '../../../test/launchStore';
import { parseLink } from '../links';

it.each([
  ['lumova://home', 'home'],
  ['lumova://workout', 'workout'],
  ['lumova://spend', 'spend'],
  ['lumova://daily-reset', 'dailyReset'],
  ['Lumova:///Workout/', 'workout'],
  ['lumova://spend?minutes=30', 'spend'],
])('parses %s as %s', (url, expected) => {
  expect(parseLink(url)).toBe(expected);
});

it.each([
  '',
  'lumova://',
  'lumova://settings',
  'lumova://constructor',
  'lumova://spend/30',
  'lumova://expo-development-client/?url=x',
  'other://spend',
])('ignores "%s"', (url) => {
  expect(parseLink(url)).toBeNull();
});

it('keeps a pending request when an unknown link arrives', async () => {
  const { device, store } = await launchStore();

  device.operatingSystem.receiveUrl('lumova://workout');
  device.operatingSystem.receiveUrl('lumova://unknown');

  expect(store.getState().routeRequest).toBe('workout');
});
