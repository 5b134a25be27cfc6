import { screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';

import { waitForReveal } from '../../../../test/celebrationSteps';
import {
  pressButton,
  runInBackground,
  runTimers,
  simulateEvent,
  skipTime,
} from '../../../../test/renderApp';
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
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent(countdown);
}

describe('timing', () => {
  it('shows the nine moves in order, for 60 s each', async () => {
    const { device } = await renderRunningReset();

    for (const name of MOVE_NAMES) {
      expectProgress(name, '1:00');
      await skipTime(device, 60_000);
    }
  });

  it('counts down each second', async () => {
    await renderRunningReset();

    await runTimers(2_000);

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

  it('ignores a change of the date', async () => {
    const { device } = await renderRunningReset();

    device.clock.setTime(addHours(device.clock.getCurrentTime(), 1));
    await runTimers(1_000);

    expectProgress('Move 1 of 9', '0:59');
  });

  it('stores the number of finished moves', async () => {
    const { device, getData } = await renderRunningReset();

    await skipTime(device, 200_000);

    expect(getData().resetRuns).toMatchObject([{ stepsDone: 3, completedAt: null }]);
  });
});

describe('pausing', () => {
  it('holds the time while paused', async () => {
    const { device } = await renderRunningReset();
    await skipTime(device, 22_000);

    await pressButton('Pause');
    await skipTime(device, 600_000);

    expect(screen.getByText('Paused')).toBeOnTheScreen();
    expectProgress('Move 1 of 9', '0:38');
  });

  it('keeps a fraction of a second across a pause', async () => {
    const { device } = await renderRunningReset();
    await skipTime(device, 600);
    await pressButton('Pause');

    await pressButton('Resume');
    await skipTime(device, 400);

    expectProgress('Move 1 of 9', '0:59');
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

  it('holds the time while the alert is open', async () => {
    const { device } = await renderRunningReset();
    await skipTime(device, 539_000);

    await pressButton('Close');
    await skipTime(device, 10_000);

    expect(device.alerts.store.getState().confirmation?.title).toBe('Leave Daily Reset?');
    expectProgress('Move 9 of 9', '0:01');
  });

  it('continues when the alert is cancelled', async () => {
    const { device } = await renderRunningReset();
    await pressButton('Close');

    await simulateEvent(() => device.alerts.answerConfirmation(false));
    await skipTime(device, 5_000);

    expectProgress('Move 1 of 9', '0:55');
  });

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

  it('plays an evolution once', async () => {
    const { device } = await renderRunningReset({ light: 45 });
    await skipTime(device, 540_000);
    await waitForReveal();
    expect(screen.getByText('Meet Spark')).toBeOnTheScreen();

    await pressButton('Done');

    expect(screen.queryByText('Meet Spark')).toBeNull();
    expect(screen.getByText('55 light')).toBeOnTheScreen();
  });

  it('keeps the reward when the write fails', async () => {
    const { device } = await renderRunningReset();
    device.storage.store.setState({ isFull: true });

    await skipTime(device, 540_000);
    await pressButton('Done');

    expect(screen.getByLabelText('Your minutes: 5 min')).toBeOnTheScreen();
  });
});
