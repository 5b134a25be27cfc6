import fixture from '../../../test/fixtures/storage/export-version-2.json';
import { readFullLedger } from '../../../test/reliability/readFullLedger';
import { importText, launchNewPhone } from '../../../test/transferSteps';

// The fixture is a released format: it is never edited, and every later version must import it.
async function importFixture() {
  const app = await launchNewPhone();
  await importText(app, JSON.stringify(fixture));
  return app;
}

it('imports the creature, the wallet, the settings and the limits', async () => {
  const { creature, wallet, settings, limits } = fixture.appData.data;

  expect((await importFixture()).getData()).toMatchObject({
    creature,
    wallet,
    settings,
    limits: { rules: limits.rules },
  });
});

it('imports the archived and the recent ledger', async () => {
  const parts = [...Object.values(fixture.archives), fixture.appData];

  expect(await readFullLedger(await importFixture())).toMatchObject(
    parts.flatMap((part) => part.data.ledger),
  );
});
