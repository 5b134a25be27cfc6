import { screen } from '@testing-library/react-native';

import { waitForReveal } from '../../../test/celebrationSteps';
import { pressButton, skipTime } from '../../../test/renderApp';
import { renderRunningReset } from '../../screens/dailyReset/__tests__/renderRunningReset';

/** Earns 10 light. */
async function completeReset(light: number) {
  const { device } = await renderRunningReset({ light, creatureName: 'Pip' });
  await skipTime(device, 540_000);
}

it('shows the name of the creature', async () => {
  await completeReset(60);

  expect(screen.getByText('Pip')).toBeOnTheScreen();
});

it.each([
  [95, 'Pip lit a new star'],
  [395, 'Pip finished a constellation'],
  [76_695, 'Pip lit the whole sky'],
  [76_795, 'Pip sent up a shooting star'],
])('says, after a reward at %i light, "%s"', async (light, expected) => {
  await completeReset(light);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('says what was completed and mentions the star beside an evolution', async () => {
  await completeReset(195);

  await waitForReveal();

  for (const text of ['Pip is now Ember', 'Reset complete', 'Pip lit a new star']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('leaves an evolution to its own screen when it is closed before the reveal', async () => {
  await completeReset(45);

  await pressButton('Done');

  expect(screen.getByText('Hatching…')).toBeOnTheScreen();
});
