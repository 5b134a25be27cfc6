import { FINAL_FORM_SETUP, MAX_NODE_COUNT, measureTopScreen } from './measureScreen';
import { pressButton, renderApp } from './renderApp';
import { visitEveryScreen } from './visitEveryScreen';

it('mounts at most 500 native nodes on every screen', async () => {
  const measurements = [];

  await visitEveryScreen(await renderApp(FINAL_FORM_SETUP), () =>
    measurements.push(measureTopScreen()),
  );

  expect(measurements.filter(({ nodeCount }) => nodeCount > MAX_NODE_COUNT)).toEqual([]);
});

it('mounts at most 500 native nodes for the largest constellation', async () => {
  await renderApp({ light: 76_695, todayStepCount: 1_000 });

  await pressButton('Claim steps');

  expect(measureTopScreen().nodeCount).toBeLessThanOrEqual(MAX_NODE_COUNT);
});

it('mounts at most 500 native nodes on Activity with a long history', async () => {
  await renderApp({ historyDayCount: 120, light: 5_000 });

  await pressButton('Activity');

  expect(measureTopScreen().nodeCount).toBeLessThanOrEqual(MAX_NODE_COUNT);
});
