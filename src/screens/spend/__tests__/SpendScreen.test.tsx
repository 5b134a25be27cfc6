import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressControl, simulateEvent, skipTime } from '../../../../test/renderApp';
import { openSpend, spendAndReturnHome } from './spendSteps';

describe('the choice', () => {
  it('preselects the shortest time', async () => {
    await openSpend(42.5);

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('5 min');
  });

  it('preselects All when the balance is below the shortest time', async () => {
    await openSpend(3);

    expect(screen.getByRole('radio', { name: 'All 3 min' })).toBeChecked();
  });

  it('shows the end time and the remaining balance', async () => {
    await openSpend(42.5);

    await pressControl('radio', '15 min');

    expect(screen.getByText('10:15 AM')).toBeOnTheScreen();
    expect(screen.getByText('27.5 min')).toBeOnTheScreen();
  });

  it('updates the end time while the user decides', async () => {
    const { device } = await openSpend(15);

    await skipTime(device, 120_000);

    expect(screen.getByText('10:07 AM')).toBeOnTheScreen();
  });

  it('names the weekday of an end time on the next day', async () => {
    await openSpend(900);

    await pressControl('radio', /^All/);

    expect(screen.getByText('Sun 1:00 AM')).toBeOnTheScreen();
  });

  it.each([
    ['15 min', 20, 'Open for 15 minutes', /unused whole minutes come back/],
    ['15 min', 12, 'Open for 12 minutes', /minutes that you have/],
    ['5 min', 1, 'Open for 1 minute', /minutes that you have/],
    ['All 7.75 min', 7.75, 'Open for 7.75 minutes', /unused whole minutes come back/],
    ['All 2,000 min', 2_000, 'Open for 1,440 minutes', /24 hours at most/],
  ])('confirms "%s" at balance %d as "%s"', async (optionName, balance, buttonName, note) => {
    await openSpend(balance);

    await pressControl('radio', optionName);

    expect(screen.getByRole('button', { name: buttonName })).toBeOnTheScreen();
    expect(screen.getByText(note)).toBeOnTheScreen();
  });

  it('spends nothing on Close', async () => {
    await openSpend(15);

    await pressButton('Close');

    expect(screen.getByLabelText('Your minutes: 15 min')).toBeOnTheScreen();
  });
});

describe('confirming', () => {
  it('shows the end time and how to switch back, also after the last minutes', async () => {
    await openSpend(5);

    await pressButton('Open for 5 minutes');

    expect(screen.getByRole('heading', { name: 'Your apps are open' })).toBeOnTheScreen();
    expect(screen.getByText('10:05 AM')).toBeOnTheScreen();
    expect(screen.getByText('Switch back to your app')).toBeOnTheScreen();
  });

  it('charges a double tap once', async () => {
    await openSpend(15);
    const confirmButton = screen.getByRole('button', { name: 'Open for 5 minutes' });

    await simulateEvent(() => {
      fireEvent.press(confirmButton);
      fireEvent.press(confirmButton);
    });

    expect(screen.getByText('10 min still to spend')).toBeOnTheScreen();
  });
});

describe('during an open window', () => {
  it('extends the window', async () => {
    const { device } = await openSpend(30);
    await spendAndReturnHome('15 min');
    await skipTime(device, 600_000);

    await pressButton('Add time');
    await pressButton('Add 5 minutes');

    expect(screen.getByText('Your apps are open')).toBeOnTheScreen();
    expect(screen.getByText('10:20 AM')).toBeOnTheScreen();
  });

  it('explains that the 24 h limit is reached', async () => {
    await openSpend(2_000);
    await spendAndReturnHome(/^All/);

    await pressButton('Add time');

    expect(screen.getByText('That is a full day')).toBeOnTheScreen();
  });

  it('leads to Workout at balance 0', async () => {
    await openSpend(5);
    await spendAndReturnHome('All 5 min');

    await pressButton('Earn minutes');

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });
});
