import { screen } from '@testing-library/react-native';

import { FRESH_INSTALL } from '../../../../dev/deviceSetup';
import { pressButton, renderApp, runTimers, simulateEvent } from '../../../../test/renderApp';
import { createExportText } from '../../../../test/transferSteps';

async function chooseFile(device, text) {
  await pressButton('Choose a file');
  await simulateEvent(() => device.files.completePicker({ name: 'picked', text }));
  await runTimers(100);
}

async function previewOnNewPhone() {
  const text = await createExportText({ light: 742, balanceMinutes: 23.5 });
  const app = await renderApp(FRESH_INSTALL);
  await pressButton('I already have a creature');
  await chooseFile(app.device, text);
  return app;
}

it('shows the date of the last export in Settings', async () => {
  const { device } = await renderApp();
  await pressButton('Settings');
  await pressButton('Export your creature');
  await pressButton('Export');

  await simulateEvent(() => device.files.completeShare(true));
  await pressButton('Done');

  expect(screen.getByText('Last exported on January 9, 2027.')).toBeOnTheScreen();
});

it('shows what the file holds before it changes anything', async () => {
  const { getData } = await previewOnNewPhone();

  for (const label of ['Light: 742', 'Minutes: 23.5'])
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  expect(screen.getByText('Exported on January 9, 2027')).toBeOnTheScreen();
  expect(getData().creature.light).toBe(0);
});

it('ends an import by choosing apps', async () => {
  await previewOnNewPhone();
  await pressButton('Import');
  expect(screen.getByText('Flare is home')).toBeOnTheScreen();

  await pressButton('Choose apps');

  expect(screen.queryByText('Flare is home')).toBeNull();
  expect(screen.getByRole('button', { name: 'Choose apps' })).toBeOnTheScreen();
});

it('says that nothing was imported on a full disk', async () => {
  const { device } = await previewOnNewPhone();
  device.storage.store.setState({ isFull: true });

  await pressButton('Import');

  expect(screen.getByText(/nothing was imported/)).toBeOnTheScreen();
});

it('imports from Recovery', async () => {
  const text = await createExportText({ light: 742 });
  const { device } = await renderApp({ storedData: 'invalid' });
  await pressButton('Import from a file');
  await chooseFile(device, text);

  await pressButton('Import');

  expect(screen.getByText('Flare is home')).toBeOnTheScreen();
});

it('names the cause of a refusal', async () => {
  const { device } = await renderApp();
  await pressButton('Settings');
  await pressButton('Import from a file');

  await chooseFile(device, '[]');

  expect(screen.getByText('This is not a Lumova file')).toBeOnTheScreen();
});
