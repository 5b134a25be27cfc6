import {
  REP_PROBLEMS,
  type FrameResult,
  type RepProblem,
  type TrackingStatus,
} from '../repCounter/movement';

/** `searching` replaces `noBody` until `NO_BODY_TIMEOUT_MS` has passed. */
export type WorkoutCue = TrackingStatus | RepProblem | 'searching' | 'fullRep' | 'partialRep';

interface TrackingSample {
  tracking: TrackingStatus;
  timestampMs: number;
}

/** All times are frame timestamps. */
export interface CueState {
  cue: WorkoutCue;
  cueStartMs: number;
  /** The debounced tracking status. */
  tracking: TrackingStatus;
  recentSamples: TrackingSample[];
  lastBodyMs: number;
}

const NO_BODY_TIMEOUT_MS = 10_000;
const SAMPLE_WINDOW_MS = 800;
/** A status is kept while it has this share of the window, so a clean change takes 600 ms. */
const MIN_STATUS_SHARE = 0.25;
/** Long enough to read a cue, and to speak a count followed by a cue. */
const MIN_CUE_DURATION_MS = 2_500;

/** The cues that comment on the last movement. */
const REP_CUES: readonly WorkoutCue[] = ['fullRep', 'partialRep', ...REP_PROBLEMS];

export function createCueState(timestampMs: number): CueState {
  return {
    cue: 'searching',
    cueStartMs: timestampMs,
    tracking: 'noBody',
    recentSamples: [],
    lastBodyMs: timestampMs,
  };
}

/** Keeps `current` until it becomes rare in `samples`, then returns the most frequent status. */
function debounceTracking(current: TrackingStatus, samples: TrackingSample[]): TrackingStatus {
  const statuses = samples.map((sample) => sample.tracking);
  const countStatus = (status: TrackingStatus) => statuses.filter((item) => item === status).length;
  if (countStatus(current) >= MIN_STATUS_SHARE * statuses.length) return current;
  return statuses.reduce((mode, status) =>
    countStatus(status) > countStatus(mode) ? status : mode,
  );
}

function addSample(state: CueState, sample: TrackingSample): CueState {
  const samples = [...state.recentSamples, sample];
  const recentSamples = samples.filter(
    ({ timestampMs }) => sample.timestampMs - timestampMs < SAMPLE_WINDOW_MS,
  );
  // Until a sample has expired, the window is too short to tell a status from noise.
  const isWindowFull = recentSamples.length < samples.length;
  const tracking = isWindowFull ? debounceTracking(state.tracking, recentSamples) : state.tracking;
  // A false detection in single frames must not restart the timeout.
  const hasBody = sample.tracking !== 'noBody' && tracking !== 'noBody';
  const lastBodyMs = hasBody ? sample.timestampMs : state.lastBodyMs;
  return { ...state, tracking, recentSamples, lastBodyMs };
}

function selectCue(state: CueState, timestampMs: number): WorkoutCue {
  const { cue, cueStartMs, tracking, lastBodyMs } = state;
  if (tracking === 'inPosition') return REP_CUES.includes(cue) ? cue : tracking;
  if (timestampMs - cueStartMs < MIN_CUE_DURATION_MS) return cue;
  if (tracking === 'noBody' && timestampMs - lastBodyMs < NO_BODY_TIMEOUT_MS) return 'searching';
  return tracking;
}

/** Returns the state after one frame. A rep's cue appears at once and stays while the body does. */
export function advanceCueState(
  state: CueState,
  { tracking, completedRep, repProblem }: FrameResult,
  timestampMs: number,
): CueState {
  const repCue = repProblem ?? (completedRep && (`${completedRep}Rep` as const));
  if (repCue && tracking === 'inPosition') {
    return { ...createCueState(timestampMs), cue: repCue, tracking };
  }
  const sampledState = addSample(state, { tracking, timestampMs });
  const cue = selectCue(sampledState, timestampMs);
  return cue === state.cue ? sampledState : { ...sampledState, cue, cueStartMs: timestampMs };
}
