import { useState } from 'react';
import { useStore } from 'zustand';

import { EXERCISES } from '../../src/domain/records';
import en from '../../src/i18n/en.json';
import { simulator } from '../simulator';
import { PanelButton, PanelRow, PanelSection, type DeviceProps } from './controls';
import { pickPoseClip } from './pickPoseClip';

const REP_SETS = [
  { repCount: 1, style: 'full' },
  { repCount: 5, style: 'full' },
  { repCount: 1, style: 'shallow' },
  { repCount: 10, style: 'tiring' },
] as const;

const STEP_COUNTS = [300, 1_000, 2_400];

export function MovementControls({ device: { camera, speech, steps } }: DeviceProps) {
  const lastUtterance = useStore(speech.store, (state) => state.utterances.at(-1));
  const [clipError, setClipError] = useState<string>();

  async function replayClip(): Promise<void> {
    try {
      const clip = await pickPoseClip();
      if (clip) camera.queueClip(clip.frames);
      setClipError(undefined);
    } catch (error) {
      setClipError(`Clip not loaded. ${String(error)}`);
    }
  }

  function addSteps(stepCount: number): Promise<void> {
    steps.addSteps(stepCount);
    return simulator.getProcess().store.actions.refreshSteps();
  }

  return (
    <PanelSection
      title="Movement"
      note={clipError ?? `Last spoken cue: ${lastUtterance?.text ?? 'none'}`}
    >
      {EXERCISES.map((exercise) => (
        <PanelRow key={exercise} label={en.exercises[exercise]}>
          {REP_SETS.map((repSet) => {
            const title = `${repSet.repCount} ${repSet.style}`;
            return (
              <PanelButton
                key={title}
                title={title}
                onPress={() => camera.queueReps({ exercise, ...repSet })}
              />
            );
          })}
        </PanelRow>
      ))}
      <PanelRow label="Body">
        <PanelButton title="Replay a clip…" onPress={replayClip} />
        <PanelButton title="Leave the view" onPress={camera.removeBody} />
      </PanelRow>
      <PanelRow label="Steps">
        {STEP_COUNTS.map((stepCount) => (
          <PanelButton
            key={stepCount}
            title={`+${stepCount}`}
            onPress={() => addSteps(stepCount)}
          />
        ))}
      </PanelRow>
    </PanelSection>
  );
}
