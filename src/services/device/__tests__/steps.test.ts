import { Pedometer } from 'expo-sensors';

import { deviceSteps } from '../steps';

jest.mock('expo-sensors', () => ({
  Pedometer: {
    isAvailableAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    getStepCountAsync: jest.fn(),
  },
}));

const pedometer = Pedometer as unknown as Record<keyof typeof Pedometer, jest.Mock>;

beforeEach(() => {
  pedometer.requestPermissionsAsync.mockReset();
  pedometer.isAvailableAsync.mockResolvedValue(true);
  pedometer.getPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
});

it('converts the status undetermined to notDetermined', async () => {
  expect(await deviceSteps.getPermission()).toBe('notDetermined');
});

it.each(['granted', 'denied'])('returns the answer %s to the prompt', async (status) => {
  pedometer.requestPermissionsAsync.mockImplementation(async () => {
    pedometer.getPermissionsAsync.mockResolvedValue({ status });
  });

  expect(await deviceSteps.requestPermission()).toBe(status);
});

it('is unavailable and shows no prompt without a pedometer', async () => {
  pedometer.isAvailableAsync.mockResolvedValue(false);

  expect(await deviceSteps.requestPermission()).toBe('unavailable');
  expect(pedometer.requestPermissionsAsync).not.toHaveBeenCalled();
});

it("counts today's steps from local midnight", async () => {
  setTimeZone('America/New_York');
  const now = new Date('2027-01-10T02:00:00Z');
  jest.setSystemTime(now);
  pedometer.getStepCountAsync.mockResolvedValue({ steps: 2400 });

  expect(await deviceSteps.todaySteps()).toBe(2400);
  expect(pedometer.getStepCountAsync).toHaveBeenCalledWith(new Date('2027-01-09T05:00:00Z'), now);
});
