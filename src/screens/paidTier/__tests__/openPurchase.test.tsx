import { screen } from '@testing-library/react-native';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { pressButton, pressControl, simulateEvent, skipTime } from '../../../../test/renderApp';
import { renderPaidTier } from '../../../../test/renderPaidTier';
import { renderScreens } from '../../../../test/renderScreens';

async function buyMonthlyPlan(outcome) {
  const app = await renderPaidTier();
  await app.setOutcome(outcome);
  await pressControl('radio', /Monthly/);
  await pressButton('Buy for $3.99 a month');
  await app.setOutcome('ok');
  return app;
}

async function relaunchApp({ device, killApp }) {
  killApp();
  await renderScreens(device, ['PaidTier']);
}

describe('a purchase that waits for approval', () => {
  it('disables Buy', async () => {
    await buyMonthlyPlan('pending');

    expect(screen.getByRole('button', { name: 'Waiting for approval' })).toBeDisabled();
  });

  it('is still explained after a relaunch', async () => {
    await relaunchApp(await buyMonthlyPlan('pending'));

    expect(screen.getByRole('alert')).toHaveTextContent(/once your purchase is approved/);
  });

  it('enables Buy again after a day', async () => {
    const { device } = await buyMonthlyPlan('pending');

    await skipTime(device, millisecondsInDay);

    expect(screen.getByRole('button', { name: 'Buy for $3.99 a month' })).toBeEnabled();
  });

  it('shows the paid state once approved', async () => {
    const { device } = await buyMonthlyPlan('pending');

    await simulateEvent(() => device.billing.sendUpdate('monthly'));

    expect(screen.getByRole('heading', { name: 'You have Pro' })).toBeOnTheScreen();
  });
});

describe('a purchase that has timed out', () => {
  it('is retried for the same plan after a tap on another', async () => {
    const { device, getData } = await buyMonthlyPlan('slow');
    await skipTime(device, 20_000);

    await pressControl('radio', /One-time/);
    await pressButton('Try again');

    expect(getData().entitlement.source).toBe('monthly');
  });

  it('keeps the other plans disabled after a relaunch', async () => {
    await relaunchApp(await buyMonthlyPlan('slow'));

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Monthly/);
    expect(screen.getByRole('radio', { name: /One-time/ })).toBeDisabled();
  });

  it('offers another plan, with its price, after 5 minutes', async () => {
    const app = await buyMonthlyPlan('slow');
    await relaunchApp(app);
    await skipTime(app.device, 5 * millisecondsInMinute);

    await pressControl('radio', /One-time/);

    expect(screen.getByRole('button', { name: 'Buy for $59.99 once' })).toBeEnabled();
  });
});
