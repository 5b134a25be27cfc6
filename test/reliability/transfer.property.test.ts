import * as fc from 'fast-check';

import { createFakeDevice } from '../../dev/createFakeDevice';
import { mergeHistories } from '../../src/domain/history/archiving';
import { launchStore, launchStoreOnDevice } from '../launchStore';
import {
  checkFile,
  createExportText,
  exportText,
  importText,
  launchNewPhone,
} from '../transferSteps';
import { runCommand, userCommandArbitrary } from './commands';
import { createFaultInjector } from './faultInjector';
import { PROPERTY_PARAMETERS } from './propertyParameters';

async function readPortableData({ actions, getData }) {
  const { archive, creature, installDay, settings, wallet } = getData();
  const archives = await Promise.all(archive.months.map(actions.readArchivedMonth));
  const history = [...archives.map(({ data }) => data), getData(), getData()].reduce(
    mergeHistories,
  );
  const { balanceMinutes } = wallet;
  return { balanceMinutes, creature, history, installDay, settings, totals: archive.totals };
}

it('gives back the same data after an export and an import', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 0, max: 120 }),
      fc.array(userCommandArbitrary, { maxLength: 15 }),
      async (historyDayCount, commands) => {
        jest.clearAllTimers();
        setTimeZone('UTC');
        const model = { app: await launchStore({ historyDayCount, plan: 'monthly' }) };
        for (const command of commands) await runCommand(model, command);
        const text = await exportText(model.app);
        const expected = await readPortableData(model.app);
        model.app.killApp();

        const newPhone = await launchNewPhone({ stepsPermission: 'denied' });
        await importText(newPhone, text);
        newPhone.killApp();

        expect(await readPortableData(await launchStoreOnDevice(newPhone.device))).toEqual(
          expected,
        );
      },
    ),
    PROPERTY_PARAMETERS,
  ));

it('refuses a mutated file, or reads the same data from it', async () => {
  const text = await createExportText({ historyDayCount: 40 });
  const app = await launchNewPhone();
  const { source: original } = await checkFile(app, text);
  const mutation = fc.record({
    index: fc.noBias(fc.nat(text.length - 1)),
    deletedCount: fc.nat(3),
    insertedText: fc.string({ unit: fc.constantFrom(...'0159a"{}[],:.- '), maxLength: 2 }),
  });

  await fc.assert(
    fc.asyncProperty(mutation, async ({ index, deletedCount, insertedText }) => {
      const mutatedText = text.slice(0, index) + insertedText + text.slice(index + deletedCount);

      const { source, refusal } = await checkFile(app, mutatedText);

      if (source)
        expect([source.data, source.archives]).toEqual([original.data, original.archives]);
      else expect(['damaged', 'foreign', 'newerVersion']).toContain(refusal);
    }),
    { ...PROPERTY_PARAMETERS, numRuns: 8 * PROPERTY_PARAMETERS.numRuns },
  );
});

it.each(['stop', 'failure'])('imports all or nothing with a %s at each call', async (kind) => {
  const text = await createExportText({ historyDayCount: 60 });

  async function importWithFault(fault?) {
    const device = await createFakeDevice({ storedData: 'empty', stepsPermission: 'denied' });
    const { faultyDevice, startRecording, callNames } = createFaultInjector(device);
    const app = await launchStoreOnDevice(faultyDevice);
    const before = await readPortableData(app);
    const { source } = await checkFile(app, text);
    let isImported;

    startRecording(fault);
    void app.actions.importFile(source, () => {}).then((result) => (isImported = result));
    await jest.advanceTimersByTimeAsync(0);
    app.killApp();

    const after = await readPortableData(await launchStoreOnDevice(device));
    return { before, after, isImported, callNames };
  }

  const { before, after: imported, callNames } = await importWithFault();
  expect(imported).not.toEqual(before);
  for (const [callIndex, callName] of callNames.entries()) {
    const run = await importWithFault({ kind, callIndex, callName, asyncCallNames: callNames });
    // A killed process reports no result.
    const allowedStates = { true: [imported], false: [before], undefined: [before, imported] };
    expect(allowedStates[run.isImported]).toContainEqual(run.after);
  }
});
