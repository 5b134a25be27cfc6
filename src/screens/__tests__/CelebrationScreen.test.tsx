import { screen } from '@testing-library/react-native';

import { waitForReveal } from '../../../test/celebrationSteps';
import { pressButton, renderApp, renderAppOnDevice } from '../../../test/renderApp';

async function claimLight(setup) {
  const app = await renderApp({ todayStepCount: 1_000, ...setup });
  await pressButton('Claim steps');
  return app;
}

describe('an evolution', () => {
  it('does not name the new form before the reveal', async () => {
    await claimLight({ light: 45 });

    expect(screen.getByRole('heading', { name: 'Hatching…' })).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Spark/)).toBeNull();
  });

  it('offers naming when the creature has hatched', async () => {
    await claimLight({ light: 45 });

    await waitForReveal();

    expect(screen.getByRole('button', { name: 'Name your creature' })).toBeOnTheScreen();
  });

  it('leads Home when it is left before the reveal', async () => {
    await claimLight({ light: 45 });

    await pressButton('Continue');

    expect(screen.getByRole('button', { name: '50 light' })).toBeOnTheScreen();
  });

  it('plays at the next launch when it was left before the reveal', async () => {
    const { device, killApp } = await claimLight({ light: 45 });
    await pressButton('Continue');
    killApp();

    await renderAppOnDevice(device);

    expect(screen.getByText('Hatching…')).toBeOnTheScreen();
  });

  it('comes before a constellation that the same light finished', async () => {
    await claimLight({ light: 895, todayStepCount: 21_000, creatureName: 'Pip' });
    await waitForReveal();
    expect(screen.getByText('Pip is now Aurora')).toBeOnTheScreen();

    await pressButton('Continue');

    expect(screen.getByRole('heading', { name: 'Cassiopeia' })).toBeOnTheScreen();
  });
});

it('shows a finished constellation only once', async () => {
  const { device, killApp } = await claimLight({ light: 395 });
  expect(screen.getByText('Ember finished a constellation')).toBeOnTheScreen();
  killApp();

  await renderAppOnDevice(device);

  expect(screen.queryByText('Ember finished a constellation')).toBeNull();
});
