import endingNotice from '../fixtures/screen-time/ending-notice.json';
import handOff from '../fixtures/screen-time/hand-off.json';
import selection from '../fixtures/screen-time/selection.json';
import shield from '../fixtures/screen-time/shield.json';
import spending from '../fixtures/screen-time/spending.json';
import { runStep, startScenario, type Scenario } from '../screenTime/scenario';

const FIXTURES = { spending, endingNotice, selection, shield, handOff };

describe.each(Object.entries(FIXTURES))(
  'the fake behaves as Swift does: %s',
  (_name, scenarios) => {
    it.each(scenarios as Scenario[])('$title', async ({ steps }) => {
      const screenTime = await startScenario();

      const observations = [];
      for (const step of steps) observations.push(await runStep(screenTime, step));

      expect(observations).toMatchObject(steps.map((step) => step.expected ?? {}));
    });
  },
);
