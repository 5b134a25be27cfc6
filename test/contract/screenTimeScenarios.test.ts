import authorization from '../fixtures/screen-time/authorization.json';
import clock from '../fixtures/screen-time/clock.json';
import endingNotice from '../fixtures/screen-time/ending-notice.json';
import handOff from '../fixtures/screen-time/hand-off.json';
import notNow from '../fixtures/screen-time/not-now.json';
import selection from '../fixtures/screen-time/selection.json';
import shield from '../fixtures/screen-time/shield.json';
import shortening from '../fixtures/screen-time/shortening.json';
import spending from '../fixtures/screen-time/spending.json';
import { runScenario, type Scenario } from '../screenTime/scenario';

const FIXTURES = {
  spending,
  shortening,
  clock,
  endingNotice,
  selection,
  shield,
  notNow,
  handOff,
  authorization,
};

describe.each(Object.entries(FIXTURES))('scenarios shared with Swift: %s', (_name, scenarios) => {
  it.each(scenarios as Scenario[])('$title', async (scenario) => {
    const expected = scenario.steps.map((step) => step.expected ?? {});

    expect(await runScenario(scenario)).toMatchObject(expected);
  });
});
