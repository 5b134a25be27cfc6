import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, skipTime } from '../../../../test/renderApp';
import { renderPaidTier } from '../../../../test/renderPaidTier';

const MONTHLY_PLAN = { id: 'monthly', displayPrice: '€2.00', displayPricePerMonth: null, price: 2 };
const YEARLY_PLAN = {
  id: 'yearly',
  displayPrice: '€24.00',
  displayPricePerMonth: '€2.00',
  price: 24,
};

function renderPlans(plans) {
  return renderPaidTier({}, ({ billing }) => billing.store.setState({ plans }));
}

it('preselects the yearly plan', async () => {
  await renderPaidTier();

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Yearly/);
});

it("shows the yearly plan's saving and monthly equivalent", async () => {
  await renderPaidTier();

  expect(screen.getByRole('radio', { name: /Yearly/ })).toHaveTextContent(
    /Save 47%.*\$2\.08 a month.*\$24\.99/,
  );
});

it("keeps the App Store's format for the monthly equivalent in Spanish", async () => {
  await renderPaidTier({ languageTags: ['es-ES'] });

  expect(screen.getByText('$2.08 al mes')).toBeOnTheScreen();
});

it('shows no saving when the yearly plan has none', async () => {
  await renderPlans([MONTHLY_PLAN, YEARLY_PLAN]);

  expect(screen.getByRole('radio', { name: /Yearly/ })).not.toHaveTextContent(/Save/);
});

it('offers the remaining plan when the App Store omits the others', async () => {
  await renderPlans([MONTHLY_PLAN]);

  expect(screen.getByRole('button', { name: 'Buy for €2.00 a month' })).toBeEnabled();
});

it.each([
  [/Yearly/, 'Buy for $24.99 a year', /^Renews at \$24\.99 each year/],
  [/Monthly/, 'Buy for $3.99 a month', /^Renews at \$3\.99 each month/],
  [/One-time/, 'Buy for $59.99 once', /^One payment of \$59\.99/],
])('states the billed price and the terms of %s', async (planName, buttonTitle, terms) => {
  await renderPaidTier();

  await pressControl('radio', planName);

  expect(screen.getByRole('button', { name: buttonTitle })).toBeEnabled();
  expect(screen.getByText(terms)).toBeOnTheScreen();
});

it("links to Apple's standard EULA", async () => {
  const { device } = await renderPaidTier();

  await pressControl('link', 'Terms');

  expect(device.operatingSystem.store.getState().openedUrls).toEqual([
    'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  ]);
});

it('links to the privacy page', async () => {
  await renderPaidTier();

  await pressControl('link', 'Privacy');

  expect(screen.getByText('Only purchases use the network')).toBeOnTheScreen();
});

describe('while the plans load', () => {
  it('shows a skeleton', async () => {
    await renderPaidTier({ billingOutcome: 'slow' });

    expect(screen.getByRole('progressbar', { name: 'Loading plans' })).toBeOnTheScreen();
  });

  it('disables Buy', async () => {
    await renderPaidTier({ billingOutcome: 'slow' });

    expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
  });

  it('offers a retry after the timeout', async () => {
    const { device, setOutcome } = await renderPaidTier({ billingOutcome: 'slow' });
    await skipTime(device, 20_000);
    await setOutcome('ok');

    await pressButton('Try again');

    expect(screen.getAllByRole('radio')).toHaveLength(3);
  });

  it('offers a retry after a failure', async () => {
    await renderPaidTier({}, ({ billing }) =>
      jest.spyOn(billing, 'getPlans').mockRejectedValueOnce(new Error('Simulated outage')),
    );

    await pressButton('Try again');

    expect(screen.getAllByRole('radio')).toHaveLength(3);
  });
});

describe('offline', () => {
  it('disables Buy and Redeem code with a note', async () => {
    const { setOutcome } = await renderPaidTier();

    await setOutcome('offline');

    expect(screen.getByRole('button', { name: /^Buy/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Redeem code' })).toBeDisabled();
    expect(screen.getByRole('alert')).toHaveTextContent(/You are offline/);
  });

  it('loads the plans when the connection returns', async () => {
    const { setOutcome } = await renderPaidTier({ billingOutcome: 'offline' });

    await setOutcome('ok');

    expect(screen.getByRole('button', { name: 'Buy for $24.99 a year' })).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
