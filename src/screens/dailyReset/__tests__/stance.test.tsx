import { screen } from '@testing-library/react-native';

import {
  pressButton,
  pressControl,
  renderApp,
  renderAppOnDevice,
  skipTime,
} from '../../../../test/renderApp';
import { Chair } from '../../../components/creature/reset/Chair';
import { renderRunningReset } from './renderRunningReset';

it('remembers the stance after the app is killed', async () => {
  const { device, killApp } = await renderApp();
  await pressButton('Daily Reset');
  await pressControl('radio', 'Seated');
  killApp();

  await renderAppOnDevice(device);
  await pressButton('Daily Reset');

  expect(screen.getByRole('radio', { name: 'Seated' })).toBeChecked();
});

describe('a change to seated during a run', () => {
  it('shows the seated instruction of the current move', async () => {
    const { device } = await renderRunningReset();
    await skipTime(device, 380_000);

    await pressControl('switch', 'Seated');

    expect(screen.getByText(/^Stay in your seat and circle/)).toBeOnTheScreen();
    expect(screen.getByText('0:40')).toBeOnTheScreen();
  });

  it('puts the creature on a chair', async () => {
    await renderRunningReset();
    expect(screen.UNSAFE_queryByType(Chair)).toBeNull();

    await pressControl('switch', 'Seated');

    expect(screen.UNSAFE_queryByType(Chair)).not.toBeNull();
  });
});
