import { fireEvent, screen } from '@testing-library/react-native';

import {
  pressButton,
  renderApp,
  runInBackground,
  simulateEvent,
  skipTime,
} from '../../../../test/renderApp';

const MORNING = '2027-01-09T09:00:00Z';
const GREETING = 'Good morning! Lovely to see you.';
const DAY_MS = 86_400_000;

async function tapCreature() {
  await simulateEvent(() => fireEvent.press(screen.getByRole('img', { name: /^Your creature/ })));
}

it.each([1, 30])('greets in the same words after %i days', async (dayCount) => {
  const { device } = await renderApp({ startTime: MORNING });
  await skipTime(device, 5_000);
  expect(screen.queryByText(GREETING)).toBeNull();

  await runInBackground(device, () => device.clock.advanceTime(dayCount * DAY_MS));

  expect(screen.getByText(GREETING)).toBeOnTheScreen();
});

it('starts to doze at 23:00', async () => {
  const { device } = await renderApp({ startTime: '2027-01-09T22:59:00Z' });

  await skipTime(device, 60_000);

  expect(screen.getByLabelText('Dozing')).toBeOnTheScreen();
});

it('wakes to answer a tap at night', async () => {
  await renderApp({ startTime: '2027-01-09T23:30:00Z' });

  await tapCreature();

  expect(screen.getByText('Mmm… hello. Rest is good too.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Dozing')).toBeNull();
});

it('points out the star that a claim lights', async () => {
  await renderApp({ light: 95, todayStepCount: 1_000 });

  await pressButton('Claim steps');

  expect(screen.getByText('Look, a new star!')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your sky: Aries · 1 of 4 stars')).toBeOnTheScreen();
});
