import { createFakeDevice } from '../../dev/createFakeDevice';
import { deviceSteps } from '../../src/services/device/steps';
import { launchStoreOnDevice } from '../launchStore';

const DAY_MS = 86_400_000;

/** The state of the native pedometer. expo-sensors' JavaScript and the device service are real. */
let mockPedometer: { status: string; isAvailable: boolean; walks: [number, number][] };

jest.mock('expo-sensors/build/ExponentPedometer', () => ({
  isAvailableAsync: async () => mockPedometer.isAvailable,
  getPermissionsAsync: async () => ({ status: mockPedometer.status }),
  requestPermissionsAsync: async () => (mockPedometer.status = 'granted'),
  getStepCountAsync: async (startMs: number, endMs: number) => ({
    steps: mockPedometer.walks
      .filter(([timeMs]) => timeMs >= startMs && timeMs <= endMs)
      .reduce((total, [, stepCount]) => total + stepCount, 0),
  }),
}));

async function launchWithPedometer(overrides: Partial<typeof mockPedometer> = {}) {
  mockPedometer = { status: 'granted', isAvailable: true, walks: [], ...overrides };
  return launchStoreOnDevice({ ...(await createFakeDevice({})), steps: deviceSteps });
}

it('credits 10 minutes for 2,400 steps, once', async () => {
  const { actions, getData } = await launchWithPedometer({ walks: [[Date.now(), 2_400]] });

  await actions.claimSteps();
  await actions.claimSteps();

  expect(getData().wallet.balanceMinutes).toBe(10);
});

it("keeps yesterday's steps apart from today's", async () => {
  const { actions, getData } = await launchWithPedometer();
  mockPedometer.walks = [
    [Date.now(), 9_400],
    [Date.now() + DAY_MS, 1_200],
  ];
  jest.setSystemTime(Date.now() + DAY_MS);

  await actions.refreshSteps();

  expect(getData().stepDays).toMatchObject([{ steps: 9_400 }, { steps: 1_200 }]);
});

it('shows no prompt at launch', async () => {
  const { store } = await launchWithPedometer({ status: 'undetermined' });

  expect(store.getState().stepsPermission).toBe('notDetermined');
});

it('reads the steps once the prompt is accepted', async () => {
  const walks: [number, number][] = [[Date.now(), 700]];
  const { actions, getData } = await launchWithPedometer({ status: 'undetermined', walks });

  await actions.requestStepsPermission();

  expect(getData().stepDays).toMatchObject([{ steps: 700 }]);
});

it('reports a phone without a pedometer, and no error', async () => {
  const { store } = await launchWithPedometer({ isAvailable: false });

  expect(store.getState()).toMatchObject({
    stepsPermission: 'unavailable',
    hasStepReadError: false,
  });
});
