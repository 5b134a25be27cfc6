import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { UNCOUNTED_MOVEMENTS } from '../../../../dev/uncountedMovements';
import { pressButton, pressControl, runTimers } from '../../../../test/renderApp';
import { openWorkout } from '../../../../test/workoutSteps';
import en from '../../../i18n/en.json';

describe.each([
  ['phoneSideways', 'Stand your phone upright'],
  ['depthHidden', 'Turn your side to the phone'],
  ['topLow', 'Come up a bit higher'],
  ['armsLow', 'Lift your elbows too'],
  ['handsLow', 'Lift your hands too'],
  ['oneArmOnly', 'Lift both arms'],
  ['feetStill', 'Step or jump your feet apart'],
  ['feetHidden', 'Step back to show your feet'],
  ['bodySinking', 'Stay tall as you lift'],
] as const)('%s', (cue, expectedText) => {
  const { exercise, generateFrames } = UNCOUNTED_MOVEMENTS[cue];

  async function performMovement() {
    const { device } = await openWorkout();
    await pressControl('radio', en.exercises[exercise]);
    await pressButton('Start');
    await runTimers(device.camera.queueClip(generateFrames()) + 1_000);
    return device;
  }

  it(`shows "${expectedText}"`, async () => {
    await performMovement();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('speaks the cue', async () => {
    const device = await performMovement();

    expect(device.speech.store.getState().utterances.at(-1).text).toContain(expectedText);
  });

  it('replaces the cue after a correct rep', async () => {
    const device = await performMovement();

    await runTimers(device.camera.queueReps({ exercise, style: 'full', repCount: 2 }));

    expect(screen.getByText('Good, keep going')).toBeOnTheScreen();
  });
});

describe('the same fault three times, with counted reps in between', () => {
  async function repeatFault() {
    const { device } = await openWorkout();
    await pressControl('radio', 'Arm raises');
    await pressButton('Start');
    for (let attemptIndex = 0; attemptIndex < 3; attemptIndex++) {
      await runTimers(device.camera.queueClip(UNCOUNTED_MOVEMENTS.oneArmOnly.generateFrames()));
      await runTimers(
        device.camera.queueReps({ exercise: 'armRaise', style: 'full', repCount: 1 }),
      );
    }
    return device;
  }

  it('is spoken only twice', async () => {
    const device = await repeatFault();

    const { utterances } = device.speech.store.getState();
    expect(utterances.filter(({ text }) => text === 'Lift both arms')).toHaveLength(2);
  });

  it('reaches VoiceOver every time', async () => {
    const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    await repeatFault();

    expect(announceSpy.mock.calls.filter(([text]) => text === 'Lift both arms')).toHaveLength(3);
  });
});
