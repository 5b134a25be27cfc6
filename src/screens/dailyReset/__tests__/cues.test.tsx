import { AccessibilityInfo } from 'react-native';

import type { FakeDevice } from '../../../../dev/createFakes';
import { pressButton, pressControl, renderApp, skipTime } from '../../../../test/renderApp';
import { renderRunningReset } from './renderRunningReset';

const FIRST_CUE =
  'Deep breaths. Breathe in as you open your arms. Breathe out slowly as they return.';
const SECOND_CUE =
  'Neck tilts. Tilt one ear toward your shoulder. Hold a moment, then change sides.';

function getSpokenTexts(device: FakeDevice) {
  return device.speech.store.getState().utterances.map(({ text }) => text);
}

it('speaks each instruction once, when its move starts', async () => {
  const { device } = await renderRunningReset();

  await skipTime(device, 30_000);
  await skipTime(device, 30_000);

  expect(getSpokenTexts(device)).toEqual([FIRST_CUE, SECOND_CUE]);
});

it('speaks the seated version', async () => {
  const instruction = 'Sit tall and breathe slowly, opening your arms as you breathe in.';
  const { device } = await renderApp();
  await pressButton('Daily Reset');

  await pressControl('radio', 'Seated');
  await pressButton('Begin your free Reset');

  expect(getSpokenTexts(device)).toEqual([`Deep breaths. ${instruction}`]);
});

it('speaks in the language of the app', async () => {
  const { device } = await renderApp({ languageTags: ['es-MX'] });
  await pressButton('Pausa diaria');

  await pressButton('Empezar tu Pausa gratis');

  expect(device.speech.store.getState().utterances).toEqual([
    { text: expect.stringMatching(/^Respiración profunda\. Inhala/), localeTag: 'es-MX' },
  ]);
});

it('stops the speech on a pause', async () => {
  const { device } = await renderRunningReset();

  await pressButton('Pause');

  expect(device.speech.store.getState().isSpeaking).toBe(false);
});

it('repeats the instruction on resuming', async () => {
  const { device } = await renderRunningReset();
  await pressButton('Pause');

  await pressButton('Resume');

  expect(getSpokenTexts(device)).toEqual([FIRST_CUE, FIRST_CUE]);
});

it('speaks no further cue once muted', async () => {
  const { device } = await renderRunningReset();

  await pressButton('Mute spoken cues');
  await skipTime(device, 60_000);

  expect(getSpokenTexts(device)).toEqual([FIRST_CUE]);
});

it('speaks the completion without interrupting it', async () => {
  const { device } = await renderRunningReset();

  await skipTime(device, 540_000);

  expect(device.speech.store.getState().isSpeaking).toBe(true);
  expect(getSpokenTexts(device).at(-1)).toBe('Reset complete');
});

it('plays one haptic when the move changes', async () => {
  const { device } = await renderRunningReset();
  device.haptics.playedHaptics.length = 0;

  await skipTime(device, 30_000);
  await skipTime(device, 30_000);

  expect(device.haptics.playedHaptics).toHaveLength(1);
});

it('announces a new move to VoiceOver', async () => {
  const { device } = await renderRunningReset();

  await skipTime(device, 60_000);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Move 2 of 9: Neck tilts',
  );
});
