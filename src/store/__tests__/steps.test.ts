import { createFakeDevice } from '../../../dev/createFakeDevice';
import { launchStore, launchStoreOnDevice } from '../../../test/launchStore';
import { createAppStore } from '../createAppStore';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

/** Returns the balance after a refresh and a claim. */
async function claimCurrentSteps({ actions, getData }) {
  await actions.refreshSteps();
  await actions.claimSteps();
  return getData().wallet.balanceMinutes;
}

it('credits two simultaneous claims once', async () => {
  const { actions, getData } = await launchStore({ todayStepCount: 2_400 });

  await Promise.all([actions.claimSteps(), actions.claimSteps()]);

  expect(getData().wallet.balanceMinutes).toBe(10);
});

it('keeps the unclaimed thousands of an earlier day', async () => {
  const app = await launchStore({ todayStepCount: 9_400 });
  app.device.clock.advanceTime(DAY_MS);
  app.device.steps.addSteps(1_200);

  expect(await claimCurrentSteps(app)).toBe(50);
  expect(app.getData().creature.light).toBe(50);
});

it('ignores the days before the install day', async () => {
  const app = await launchStore();
  app.device.steps.addSteps(8_000, new Date('2027-01-08T12:00:00Z'));

  expect(await claimCurrentSteps(app)).toBe(0);
});

it('keeps a recorded day claimable after the pedometer has dropped it', async () => {
  const app = await launchStore({ todayStepCount: 3_000 });
  app.device.clock.advanceTime(60 * DAY_MS);
  await app.actions.archiveHistory();

  expect(await claimCurrentSteps(app)).toBe(15);
});

describe('after 100 days of 2,400 unclaimed steps', () => {
  async function launchWithUnclaimedDays() {
    const app = await launchStore();
    for (let dayIndex = 0; dayIndex < 100; dayIndex++) {
      app.device.steps.addSteps(2_400);
      app.device.clock.advanceTime(DAY_MS);
      await app.actions.refreshSteps();
      await app.actions.archiveHistory();
    }
    return app;
  }

  it('keeps only the recent days outside the archives', async () => {
    const { getData } = await launchWithUnclaimedDays();

    expect(getData().stepDays).toHaveLength(32);
  });

  it('credits every thousand after a restart', async () => {
    const { device, killApp } = await launchWithUnclaimedDays();
    killApp();

    expect(await claimCurrentSteps(await launchStoreOnDevice(device))).toBe(1_000);
  });

  it('credits nothing on a second claim', async () => {
    const app = await launchWithUnclaimedDays();
    await claimCurrentSteps(app);

    expect(await claimCurrentSteps(app)).toBe(1_000);
  });

  it('credits no step twice when the clock returns to the first day', async () => {
    const app = await launchWithUnclaimedDays();

    app.device.clock.setTime(new Date('2027-01-09T11:00:00Z'));

    expect(await claimCurrentSteps(app)).toBe(1_000);
  });
});

it('carries no remainder to the next day', async () => {
  const app = await launchStore({ todayStepCount: 900 });
  app.device.clock.advanceTime(DAY_MS);
  app.device.steps.addSteps(900);

  expect(await claimCurrentSteps(app)).toBe(0);
});

it('credits only the thousands above an earlier, higher count', async () => {
  const app = await launchStore({ todayStepCount: 3_000 });
  await claimCurrentSteps(app);

  app.device.steps.addSteps(-600);
  expect(await claimCurrentSteps(app)).toBe(15);
  app.device.steps.addSteps(1_600);
  expect(await claimCurrentSteps(app)).toBe(20);
});

it('changes nothing when a read fails', async () => {
  const { actions, device, getData } = await launchStore({ todayStepCount: 2_400 });
  const previousData = getData();
  jest.spyOn(device.steps, 'todaySteps').mockRejectedValue(new Error('Simulated query failure'));

  await actions.refreshSteps();

  expect(getData()).toBe(previousData);
});

it('credits no step twice after a time zone change to the east', async () => {
  setTimeZone('America/New_York');
  const app = await launchStore({ startTime: '2027-01-10T00:00:00Z', todayStepCount: 3_000 });
  await claimCurrentSteps(app);

  setTimeZone('Europe/Madrid');
  app.device.clock.advanceTime(8 * HOUR_MS);

  expect(await claimCurrentSteps(app)).toBe(15);
});

it('loses no step after a time zone change to the west', async () => {
  setTimeZone('Europe/Madrid');
  const app = await launchStore({ startTime: '2027-01-09T17:00:00Z', todayStepCount: 3_000 });

  setTimeZone('America/New_York');
  app.device.clock.advanceTime(8 * HOUR_MS);
  app.device.steps.addSteps(1_000);

  expect(await claimCurrentSteps(app)).toBe(20);
});

it('credits no step twice when the clock returns to an archived day', async () => {
  const app = await launchStore({ todayStepCount: 3_000 });
  await claimCurrentSteps(app);
  app.device.clock.setTime(new Date('2027-03-01T10:00:00Z'));
  await app.actions.refreshSteps();
  await app.actions.archiveHistory();

  app.device.clock.setTime(new Date('2027-01-09T11:00:00Z'));

  expect(await claimCurrentSteps(app)).toBe(15);
});

it('starts a new day at midnight', async () => {
  const { getData } = await launchStore({ startTime: '2027-01-09T23:59:00Z' });

  await jest.advanceTimersByTimeAsync(60_000);

  expect(getData().stepDays.map((day) => day.date)).toEqual(['2027-01-09', '2027-01-10']);
});

it('records counts in the background task without crediting them', async () => {
  const device = await createFakeDevice();
  device.steps.addSteps(2_400);

  await createAppStore(device).actions.refreshSteps();
  device.steps.permission.setState({ status: 'denied' });

  const { getData } = await launchStoreOnDevice(device);
  expect(getData().stepDays).toMatchObject([{ steps: 2_400, thousandsCredited: 0 }]);
});
