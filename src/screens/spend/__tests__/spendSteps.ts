import { pressButton, pressControl, renderApp } from '../../../../test/renderApp';

/** The clock starts on a Saturday at 10:00. */
export async function openSpend(balanceMinutes: number) {
  const app = await renderApp({ lockedItemIds: ['glimpse'], balanceMinutes });
  await pressButton('Open locked apps');
  return app;
}

export async function spendAndReturnHome(optionName: string | RegExp) {
  await pressControl('radio', optionName);
  await pressButton(/^Open for/);
  await pressButton('Done');
}
