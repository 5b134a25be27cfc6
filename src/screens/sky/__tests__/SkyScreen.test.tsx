import { fireEvent, screen } from '@testing-library/react-native';

import {
  pressButton,
  renderApp,
  renderAppOnDevice,
  simulateEvent,
} from '../../../../test/renderApp';

async function openSky(setup) {
  const app = await renderApp(setup);
  await pressButton(/^Your sky:/);
  return app;
}

async function typeName(text: string) {
  await simulateEvent(() => fireEvent.changeText(screen.getByLabelText('Name'), text));
}

it('shows the current constellation and the light to the next star', async () => {
  await openSky({ light: 1_962 });

  expect(screen.getByRole('heading', { name: 'Ursa Minor' })).toBeOnTheScreen();
  expect(screen.getByText('4 of 7 stars')).toBeOnTheScreen();
  expect(screen.getByText('38 light to the next star')).toBeOnTheScreen();
});

it('keeps the story of an unfinished constellation hidden', async () => {
  await openSky({ light: 620 });

  await pressButton('Cassiopeia · 2 of 5 stars');

  expect(screen.getByText('Light all of its stars to read its story.')).toBeOnTheScreen();
});

it('mounts only the first two rows of a complete sky', async () => {
  await openSky({ light: 80_000 });

  expect(screen.getAllByRole('button', { name: /· \d+ stars$/ })).toHaveLength(6);
});

it('unmounts the creature once it has scrolled out of view', async () => {
  await openSky({ light: 80_000 });

  await simulateEvent(() =>
    fireEvent.scroll(screen.getByText('Your constellations'), {
      nativeEvent: {
        contentOffset: { x: 0, y: 600 },
        contentSize: { width: 390, height: 4_000 },
        layoutMeasurement: { width: 390, height: 740 },
      },
    }),
  );

  expect(screen.queryByRole('img', { name: /^Your creature/ })).toBeNull();
});

describe('naming', () => {
  it('uses the name of the form until there is one', async () => {
    await openSky({ light: 1_962 });

    expect(screen.getByRole('heading', { name: 'Aurora’s sky' })).toBeOnTheScreen();
  });

  it('keeps the name, and the form beside it, after a relaunch', async () => {
    const { device, killApp } = await openSky({ light: 1_962 });
    await pressButton('Name your creature');
    await typeName(' %{minutes} ');
    await pressButton('Save');
    killApp();

    await renderAppOnDevice(device);

    expect(screen.getByRole('heading', { name: '%{minutes}' })).toBeOnTheScreen();
    expect(screen.getByText('Aurora · 5 of 7')).toBeOnTheScreen();
  });

  it('refuses 17 characters from the return key too', async () => {
    const { getData } = await openSky({ light: 60 });
    await pressButton('Name your creature');
    await typeName('a'.repeat(17));

    await simulateEvent(() => fireEvent(screen.getByLabelText('Name'), 'submitEditing'));

    expect(screen.getByText('That’s a little long. Use up to 16 characters.')).toBeOnTheScreen();
    expect(getData().creature.name).toBeNull();
  });

  it('removes the name when the field is saved empty', async () => {
    const { getData } = await openSky({ light: 60, creatureName: 'Pip' });
    await pressButton('Change the name');
    await typeName('');

    await pressButton('Save');

    expect(getData().creature.name).toBeNull();
  });

  it('keeps typed text when the user declines to discard it', async () => {
    const { device } = await openSky({ light: 60 });
    await pressButton('Name your creature');
    await typeName('Pip');

    await pressButton('Close');
    await simulateEvent(() => device.alerts.answerConfirmation(false));

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pip');
  });
});
