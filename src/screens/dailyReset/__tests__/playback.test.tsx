import { screen } from '@testing-library/react-native';

import { waitForReveal } from '../../../../test/celebrationSteps';
import { pressButton, runInBackground, simulateEvent, skipTime } from '../../../../test/renderApp';
import { renderRunningReset } from './renderRunningReset';

const MOVE_NAMES = [
  'Deep breaths',
  'Neck tilts',
  'Shoulder rolls',
  'Arm circles',
  'Side bends',
  'Torso twists',
  'Hip circles',
  'Marching in place',
  'Reach and release',
];

function expectProgress(title: string, countdown: string) {
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByText(countdown)).toBeOnTheScreen();
}

describe('timing', () => {
  it('shows the nine moves in order, for 60 s each', async () => {
    const { device } = await renderRunningReset();

    for (const name of MOVE_NAMES) {
      expectProgress(name, '1:00');
      await skipTime(device, 60_000);
    }
  });

  it('shows the seconds that are left', async () => {
    const { device } = await renderRunningReset();

    await skipTime(device, 2_000);

    expect(screen.getByRole('timer', { name: '58 seconds left' })).toHaveTextContent('0:58');
  });

  it.each([
    [240_000, 'Next: Torso twists'],
    [480_000, 'Last move'],
  ])('previews what follows at %d ms as "%s"', async (elapsedMs, expectedText) => {
    const { device } = await renderRunningReset();

    await skipTime(device, elapsedMs);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('offers no control that skips a move', async () => {
    await renderRunningReset();

    const labels = screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);

    expect(labels).toEqual(['Close', 'Mute spoken cues', 'Pause']);
  });
});

describe('pausing', () => {
  it('says that the run is paused', async () => {
    await renderRunningReset();

    await pressButton('Pause');

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  it('resumes at 200 s after a call at 200 s', async () => {
    const { device } = await renderRunningReset();
    await skipTime(device, 200_000);
    await simulateEvent(() => device.lifecycle.setState('inactive'));
    await skipTime(device, 600_000);
    await simulateEvent(() => device.lifecycle.setState('active'));

    await pressButton('Resume');

    expectProgress('Move 4 of 9', '0:40');
  });

  it('stays paused after a return from the background', async () => {
    const { device } = await renderRunningReset();

    await runInBackground(device, () => device.clock.advanceTime(600_000));
    await skipTime(device, 30_000);

    expectProgress('Move 1 of 9', '1:00');
  });

  it('stays paused after another screen covered it', async () => {
    const { device, store } = await renderRunningReset();
    device.screenTime.pressShieldButton('primary');
    await simulateEvent(() => store.actions.refreshApp());
    await skipTime(device, 600_000);

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
    expectProgress('Move 1 of 9', '1:00');
  });

  it('keeps the screen awake only while the time runs', async () => {
    const { device } = await renderRunningReset();
    expect(device.operatingSystem.store.getState().isKeptAwake).toBe(true);

    await pressButton('Pause');

    expect(device.operatingSystem.store.getState().isKeptAwake).toBe(false);
  });
});

describe('exit', () => {
  async function exitAt(elapsedMs: number) {
    const app = await renderRunningReset();
    await skipTime(app.device, elapsedMs);
    await pressButton('Close');
    await simulateEvent(() => app.device.alerts.answerConfirmation(true));
    return app;
  }

  it('earns nothing at 539 s', async () => {
    const { device } = await exitAt(539_000);

    await skipTime(device, 10_000);

    expect(screen.getByLabelText('Your minutes: 0 min')).toBeOnTheScreen();
    expect(screen.getByText('0 light')).toBeOnTheScreen();
  });

  it('keeps the free run at 539 s', async () => {
    await exitAt(539_000);

    await pressButton('Daily Reset');

    expect(screen.getByRole('button', { name: 'Begin your free Reset' })).toBeOnTheScreen();
  });

  it('lets the screen sleep again', async () => {
    const { device } = await exitAt(5_000);

    expect(device.operatingSystem.store.getState().isKeptAwake).toBe(false);
  });
});

describe('completion', () => {
  it('shows the reward at 540 s', async () => {
    const { device } = await renderRunningReset();

    await skipTime(device, 540_000);

    expect(screen.getByLabelText('Minutes added: +5 min')).toBeOnTheScreen();
    expect(screen.getByLabelText('Light added: +10')).toBeOnTheScreen();
  });

  it('says that the Reset is complete during an evolution', async () => {
    const { device } = await renderRunningReset({ light: 195 });

    await skipTime(device, 540_000);

    expect(screen.getByText('Reset complete')).toBeOnTheScreen();
  });

  it('plays the evolution', async () => {
    const { device } = await renderRunningReset({ light: 45 });

    await skipTime(device, 540_000);
    await waitForReveal();

    expect(screen.getByText('Meet Spark')).toBeOnTheScreen();
  });

  it('leaves no evolution to play on Home', async () => {
    const { device } = await renderRunningReset({ light: 195 });
    await skipTime(device, 540_000);
    await waitForReveal();

    await pressButton('Done');

    expect(screen.getByText('205 light')).toBeOnTheScreen();
  });
});
