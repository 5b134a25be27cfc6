import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import type { FakeDevice } from '../../../../dev/createFakes';
import { generateRestFrame } from '../../../../dev/pose/generateFrames';
import {
  pressButton,
  pressControl,
  renderApp,
  runTimers,
  simulateEvent,
} from '../../../../test/renderApp';
import { openWorkout, performPushups, startWorkout } from '../../../../test/workoutSteps';

const NO_BODY_TEXT = 'Step back so your whole body is in view';

function getSpokenTexts(device: FakeDevice): string[] {
  return device.speech.store.getState().utterances.map(({ text }) => text);
}

describe('on screen', () => {
  it('says that counting has started once the body is in position', async () => {
    const { device } = await startWorkout();

    device.camera.queueFrames([generateRestFrame('pushup', 0)]);
    await runTimers(1_500);

    expect(screen.getByText('Counting. Go!')).toBeOnTheScreen();
  });

  it('names the body part that is out of view', async () => {
    const { device } = await startWorkout();
    const frame = generateRestFrame('pushup', 0);
    delete frame.joints.leftWrist;
    delete frame.joints.rightWrist;

    device.camera.queueFrames([frame]);
    await runTimers(3_000);

    expect(screen.getByText('Bring your arms into view')).toBeOnTheScreen();
  });

  it('asks the user to step back only after 10 s without a body', async () => {
    await startWorkout();

    await runTimers(9_900);
    expect(screen.queryByText(NO_BODY_TEXT)).toBeNull();

    await runTimers(200);
    expect(screen.getByText(NO_BODY_TEXT)).toBeOnTheScreen();
  });

  it('shows the minutes and light earned so far', async () => {
    const { device } = await startWorkout({ light: 742 });

    await performPushups(device, 2);
    await performPushups(device, 1, 'shallow');

    expect(screen.getByText('+2.5 min')).toBeOnTheScreen();
    expect(screen.getByText('+2 light')).toBeOnTheScreen();
    expect(screen.getByText('256 to Aurora')).toBeOnTheScreen();
  });

  it('shows light that arrives from elsewhere', async () => {
    const { device, store } = await startWorkout({ light: 742 });
    device.steps.addSteps(2_000);
    await simulateEvent(store.actions.refreshSteps);

    await simulateEvent(store.actions.claimSteps);

    expect(screen.getByText('248 to Aurora')).toBeOnTheScreen();
  });

  it('shows the light of reps that are already credited once', async () => {
    const { device, store } = await startWorkout({ light: 742 });
    await performPushups(device, 1);

    await simulateEvent(store.actions.creditReps);

    expect(screen.getByText('257 to Aurora')).toBeOnTheScreen();
  });

  it('keeps the current form when a rep reaches the next one', async () => {
    const { device } = await startWorkout({ light: 49 });

    await performPushups(device, 1);

    expect(screen.getByText('New form ready')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your creature: Egg, form 1 of 7')).toBeOnTheScreen();
  });
});

describe('speech', () => {
  it('speaks the start and each count', async () => {
    const { device } = await startWorkout();

    await performPushups(device, 2);

    expect(getSpokenTexts(device)).toEqual(['Counting. Go!', '1', '2']);
  });

  it('speaks the count and the cue of a partial rep as one utterance', async () => {
    const { device } = await startWorkout();

    await performPushups(device, 1, 'shallow');

    expect(getSpokenTexts(device).at(-1)).toBe('1, Go a bit lower');
  });

  it('speaks the advice for partial reps only twice', async () => {
    const { device } = await startWorkout();

    await performPushups(device, 3, 'shallow');

    expect(getSpokenTexts(device).slice(1)).toEqual([
      '1, Go a bit lower',
      '2, Go a bit lower',
      '3',
    ]);
    expect(screen.getByText('Go a bit lower')).toBeOnTheScreen();
  });

  it('asks for a higher lift after a partial arm raise', async () => {
    const { device } = await openWorkout();
    await pressControl('radio', 'Arm raises');
    await pressButton('Start');

    await runTimers(
      device.camera.queueReps({ exercise: 'armRaise', style: 'shallow', repCount: 1 }),
    );

    expect(getSpokenTexts(device).at(-1)).toBe('1, Lift a bit higher');
  });

  it('uses the language of the app', async () => {
    const { device } = await renderApp({ languageTags: ['es-MX'] });
    await pressButton('Entrenar');
    await pressButton('Empezar');

    await performPushups(device, 1, 'shallow');

    expect(device.speech.store.getState().utterances.at(-1)).toEqual({
      text: '1, Baja un poco más',
      localeTag: 'es-MX',
    });
  });

  it('stays muted in the next workout', async () => {
    const { device } = await startWorkout();
    await pressButton('Mute spoken cues');
    await pressButton('Close');
    await pressButton('Workout');
    await pressButton('Start');

    await performPushups(device, 1);

    expect(getSpokenTexts(device)).toEqual([]);
  });
});

it('announces a rep to VoiceOver while speech is muted', async () => {
  const { device } = await startWorkout();
  await pressButton('Mute spoken cues');

  await performPushups(device, 2);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('2');
});

it('plays one haptic per rep, by grade', async () => {
  const { device } = await startWorkout();
  device.haptics.playedHaptics.length = 0;

  await performPushups(device, 1);
  await performPushups(device, 1, 'shallow');

  expect(device.haptics.playedHaptics).toEqual(['rep', 'partialRep']);
});
