import type { RepGrade } from '../../records';
import type { FrameResult, TrackingStatus } from '../../repCounter/movement';
import { advanceCueState, createCueState, type WorkoutCue } from '../workoutCues';

const FRAME_INTERVAL_MS = 50;

/** Returns `durationMs` of frames that cycle through `statuses`. */
function repeatStatuses(durationMs: number, ...statuses: TrackingStatus[]): FrameResult[] {
  return Array.from({ length: durationMs / FRAME_INTERVAL_MS }, (_, frameIndex) => ({
    tracking: statuses[frameIndex % statuses.length]!,
    completedRep: null,
  }));
}

function completeRep(grade: RepGrade): FrameResult[] {
  return [{ tracking: 'inPosition', completedRep: grade }];
}

/** Returns each change of the cue, with its frame time. */
function listCueChanges(...sequences: FrameResult[][]) {
  const changes: { cue: WorkoutCue; timestampMs: number }[] = [];
  let state = createCueState(0);
  sequences.flat().forEach((result, frameIndex) => {
    const timestampMs = frameIndex * FRAME_INTERVAL_MS;
    const previousCue = state.cue;
    state = advanceCueState(state, result, timestampMs);
    if (state.cue !== previousCue) changes.push({ cue: state.cue, timestampMs });
  });
  return changes;
}

function listCues(...sequences: FrameResult[][]): WorkoutCue[] {
  return listCueChanges(...sequences).map(({ cue }) => cue);
}

describe('tracking cues', () => {
  it('reports the position within a second', () => {
    expect(listCues(repeatStatuses(1_000, 'inPosition'))).toEqual(['inPosition']);
  });

  it.each(['shouldersHidden', 'armsHidden', 'hipsHidden', 'legsHidden', 'outOfPosition'] as const)(
    'reports a lasting %s status',
    (status) => {
      expect(listCues(repeatStatuses(3_000, status))).toEqual([status]);
    },
  );

  it('ignores a status that only the first frame has', () => {
    expect(listCues(repeatStatuses(50, 'inPosition'), repeatStatuses(3_000, 'noBody'))).toEqual([]);
  });

  it('ignores a dropout of half a second', () => {
    const inPosition = repeatStatuses(5_000, 'inPosition');

    expect(listCues(inPosition, repeatStatuses(500, 'armsHidden'), inPosition)).toEqual([
      'inPosition',
    ]);
  });

  it('keeps one cue while two statuses alternate', () => {
    expect(listCues(repeatStatuses(20_000, 'armsHidden', 'legsHidden'))).toHaveLength(1);
  });

  it('reports the most frequent status of a noisy stream', () => {
    const noisyFrames = repeatStatuses(3_000, 'hipsHidden', 'legsHidden', 'legsHidden');

    expect(listCues(noisyFrames)).toEqual(['legsHidden']);
  });

  it('clears a correction as soon as the position is steady', () => {
    expect(
      listCues(repeatStatuses(2_600, 'armsHidden'), repeatStatuses(700, 'inPosition')),
    ).toEqual(['armsHidden', 'inPosition']);
  });
});

describe('no body', () => {
  it('reports it after exactly 10 s', () => {
    expect(listCueChanges(repeatStatuses(30_000, 'noBody'))).toEqual([
      { cue: 'noBody', timestampMs: 10_000 },
    ]);
  });

  it('measures the 10 s from the last frame with a body', () => {
    const changes = listCueChanges(
      repeatStatuses(4_050, 'inPosition'),
      repeatStatuses(11_000, 'noBody'),
    );

    expect(changes.at(-1)).toEqual({ cue: 'noBody', timestampMs: 14_000 });
  });

  it('does not restart the timeout for a single false detection', () => {
    const noBody = repeatStatuses(6_000, 'noBody');

    expect(listCues(noBody, repeatStatuses(50, 'legsHidden'), noBody)).toEqual(['noBody']);
  });
});

describe('rep cues', () => {
  it('shows the cue in the frame that completes the rep', () => {
    expect(listCues(completeRep('partial'))).toEqual(['partialRep']);
  });

  it('keeps the cue until the next rep', () => {
    expect(
      listCues(completeRep('partial'), repeatStatuses(8_000, 'inPosition'), completeRep('full')),
    ).toEqual(['partialRep', 'fullRep']);
  });

  it('delays a correction until the count has been spoken', () => {
    const changes = listCueChanges(completeRep('full'), repeatStatuses(4_000, 'armsHidden'));

    expect(changes.at(-1)).toEqual({ cue: 'armsHidden', timestampMs: 2_500 });
  });
});

it('keeps the cue of a movement that did not count while the body stays in position', () => {
  const rejection: FrameResult = {
    tracking: 'inPosition',
    completedRep: null,
    repProblem: 'feetStill',
  };

  expect(listCues([rejection], repeatStatuses(5_000, 'inPosition'))).toEqual(['feetStill']);
});
