import { screen } from '@testing-library/react-native';

import { pressShieldButton } from '../../../test/lockSteps';
import { pressButton, renderApp } from '../../../test/renderApp';

it('keeps a paused Daily Reset beneath repeated Shield requests', async () => {
  const { device } = await renderApp({ balanceMinutes: 15 });
  await pressButton('Daily Reset');
  await pressButton(/^Begin/);

  await pressShieldButton(device, 'primary');
  await pressShieldButton(device, 'primary');
  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});
