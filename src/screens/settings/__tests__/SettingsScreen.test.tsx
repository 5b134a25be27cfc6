import { screen, within } from '@testing-library/react-native';

import { version } from '../../../../package.json';
import {
  pressButton,
  pressControl,
  runInBackground,
  simulateEvent,
  skipTime,
} from '../../../../test/renderApp';
import { renderSettings } from '../../../../test/renderSettings';

it('shows the version', async () => {
  await renderSettings();

  expect(screen.getByText(`Lumova ${version}`)).toBeOnTheScreen();
});

it('turns spoken cues off', async () => {
  const { getData } = await renderSettings();

  await pressControl('switch', 'Spoken cues');

  expect(screen.getByRole('switch', { name: 'Spoken cues' })).not.toBeChecked();
  expect(getData().settings.spokenCuesEnabled).toBe(false);
});

it("omits the switch library's English labels", async () => {
  await renderSettings();

  const switchRow = within(screen.getByRole('switch', { name: /Spoken cues/ }));
  expect(switchRow.queryAllByText(/^(On|Off)$/, { includeHiddenElements: true })).toEqual([]);
});

describe('the summary of locked items', () => {
  it.each([
    ['None', [], null],
    ['1 group', ['social'], null],
    ['2 apps', ['glimpse', 'tiles'], 'yearly'],
    ['3 items', ['social', 'tiles', 'news-site'], 'yearly'],
    ['1 website', ['news-site', 'tiles'], null],
  ])('is "%s" for %j with plan %s', async (expectedSummary, lockedItemIds, plan) => {
    await renderSettings({ lockedItemIds, plan });

    expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
  });

  it('is "None" once the authorization is lost', async () => {
    const { device } = await renderSettings();

    await runInBackground(device, device.screenTime.revokeAuthorization);

    expect(screen.getByText('None')).toBeOnTheScreen();
  });
});

describe('Relock now', () => {
  async function renderAfterSpend(minutes, elapsedMs) {
    const app = await renderSettings({ balanceMinutes: minutes });
    await simulateEvent(() => app.store.actions.spendMinutes(minutes));
    await skipTime(app.device, elapsedMs);
    return app;
  }

  it('shows the current refund', async () => {
    await renderAfterSpend(15, 250_000);

    expect(screen.getByRole('button', { name: /Relock now/ })).toHaveTextContent(/10 min back/);
  });

  it('locks the apps and refunds the unused whole minutes', async () => {
    const { device, getData } = await renderAfterSpend(15, 250_000);

    await pressButton(/Relock now/);

    expect(device.screenTime.isShielded('glimpse')).toBe(true);
    expect(getData().wallet.balanceMinutes).toBe(10);
  });

  it('says what came back', async () => {
    await renderAfterSpend(15, 250_000);

    await pressButton(/Relock now/);

    expect(screen.getByText('10 unused minutes came back to you.')).toBeOnTheScreen();
  });

  it('disappears when the window ends', async () => {
    await renderAfterSpend(5, 300_000);

    expect(screen.queryByRole('button', { name: /Relock now/ })).toBeNull();
  });
});
