import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, simulateEvent } from '../../../../test/renderApp';
import { renderSettings } from '../../../../test/renderSettings';

async function renderPage(rowTitle) {
  const app = await renderSettings();
  await pressButton(rowTitle);
  return app;
}

describe('Language', () => {
  it('changes the screen at once', async () => {
    await renderPage(/Language/);

    await pressControl('radio', 'Spanish');

    expect(screen.getByRole('radio', { name: 'Español' })).toBeChecked();
  });

  it("returns to the phone's language", async () => {
    await renderPage(/Language/);
    await pressControl('radio', 'Spanish');

    await pressControl('radio', /Sistema/);

    expect(screen.getByRole('radio', { name: /System/ })).toBeChecked();
  });

  it('changes the language of speech', async () => {
    const { device } = await renderPage(/Language/);
    await pressControl('radio', 'Spanish');
    await simulateEvent(device.notifications.pressReminder);

    await pressButton(/^Empezar/);

    expect(device.speech.store.getState().utterances).toMatchObject([{ localeTag: 'es' }]);
  });
});

it('shows the health notice with the date of its acceptance', async () => {
  await renderPage('Health notice');

  expect(screen.getByText('Lumova is not a medical device')).toBeOnTheScreen();
  expect(screen.getByText('You accepted this notice on January 9, 2027.')).toBeOnTheScreen();
});

it('says that records stay out of backups', async () => {
  await renderPage('Privacy');

  expect(
    screen.getByText(/left out of backups. To keep them on a new iPhone, export/),
  ).toBeOnTheScreen();
});

describe('How earning works', () => {
  it('states the earning rates', async () => {
    await renderPage('How earning works');

    expect(screen.getByLabelText('1 push-up: +1 min, +1 light')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 squat: +0.5 min, +1 light')).toBeOnTheScreen();
    expect(screen.getByLabelText('1,000 steps: +5 min, +5 light')).toBeOnTheScreen();
    expect(screen.getByLabelText('Daily Reset: +5 min, +10 light')).toBeOnTheScreen();
  });

  it('states the rate of a partial rep', async () => {
    await renderPage('How earning works');

    expect(screen.getByText(/earns half, in every exercise/)).toBeOnTheScreen();
  });

  it("states iOS's item limit", async () => {
    await renderPage('How earning works');

    expect(screen.getByText(/at most 50 apps, 50 groups and 50 websites/)).toBeOnTheScreen();
  });
});
