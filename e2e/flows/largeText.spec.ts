import { LARGEST_FONT_SCALE } from '../../dev/phone/phoneModels';
import { expect, test } from '../support/fixtures';

test.use({ fontScale: LARGEST_FONT_SCALE });

for (const [layoutName, limitRules] of [
  ['the Spend sheet', {}],
  ['Spend under a limit', { dailyLimitMinutes: 60 }],
] as const) {
  test(`${layoutName} shows its confirmation from the top`, async ({ app }) => {
    await app.loadSetup({ balanceMinutes: 15, limitRules });
    await app.pressButton('Open locked apps');

    await app.pressButton('Open for 5 minutes');

    await expect(app.findText('Your apps are open')).toBeInViewport({ ratio: 1 });
  });
}

test('Daily Reset shows each move from the top', async ({ app }) => {
  await app.loadSetup();
  await app.pressLocalizedButton('titles.dailyReset');
  await app.pressLocalizedButton('dailyReset.introduction.beginFree');
  await app.phone.hover();
  await app.page.mouse.wheel(0, 1_000);
  await expect(app.phone.getByLabel(/shows the move/)).not.toBeInViewport({ ratio: 0.5 });

  await app.runScript(({ device }) => device.clock.advanceTime(60_000));

  await expect(app.phone.getByLabel(/shows the move: Neck tilts/)).toBeInViewport({ ratio: 0.9 });
});
