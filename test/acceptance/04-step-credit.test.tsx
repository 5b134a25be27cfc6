import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderApp, simulateEvent } from '../renderApp';

it('adds 10 minutes for 2,400 steps', async () => {
  await renderApp({ todayStepCount: 2_400 });

  await pressButton('Claim steps');

  expect(screen.getByLabelText('Your minutes: 10 min')).toBeOnTheScreen();
});

it('adds nothing on a second tap', async () => {
  await renderApp({ todayStepCount: 2_400 });
  const claimButton = screen.getByRole('button', { name: 'Claim steps' });

  await simulateEvent(() => {
    fireEvent.press(claimButton);
    fireEvent.press(claimButton);
  });

  expect(screen.getByLabelText('Your minutes: 10 min')).toBeOnTheScreen();
});

it('offers no further claim for the same steps', async () => {
  await renderApp({ todayStepCount: 2_400 });

  await pressButton('Claim steps');

  expect(screen.queryByRole('button', { name: 'Claim steps' })).toBeNull();
  expect(screen.getByText('600 more for your next 5 min')).toBeOnTheScreen();
});
