import * as v from 'valibot';

import { EXERCISES, type Exercise } from '../../src/domain/records';
import { countSchema } from '../../src/domain/schemaPrimitives';
import { JOINT_NAMES, type PoseFrame } from '../../src/domain/workout/pose';

/** A recording of one person's joints. The optional fields are labels, used only to evaluate. */
export interface PoseClip {
  exercise: Exercise;
  frames: PoseFrame[];
  id?: string;
  view?: string;
  /** Full plus partial reps. */
  expectedRepCount?: number;
}

const VALUES_PER_JOINT = 3;

/** `[timestampMs, x, y, confidence, ...]` in `jointNames` order, or `[timestampMs]` for no body. */
const frameRowSchema = v.tupleWithRest([v.number()], v.nullable(v.number()));
const imageLengthSchema = v.pipe(v.number(), v.gtValue(0));

const clipFileSchema = v.object({
  id: v.optional(v.string()),
  view: v.optional(v.string()),
  expectedRepCount: v.optional(countSchema),
  exercise: v.picklist(EXERCISES),
  imageWidth: imageLengthSchema,
  imageHeight: imageLengthSchema,
  jointNames: v.array(v.string()),
  frames: v.array(frameRowSchema),
});

type ClipFile = v.InferOutput<typeof clipFileSchema>;
type FrameRow = v.InferOutput<typeof frameRowSchema>;

function assertRowLengths({ jointNames, frames }: ClipFile): void {
  const rowLength = 1 + VALUES_PER_JOINT * jointNames.length;
  const rowIndex = frames.findIndex((row) => row.length !== 1 && row.length !== rowLength);
  if (rowIndex === -1) return;
  throw new Error(
    `Invalid pose clip: Expected 1 or ${rowLength} values, received ${frames[rowIndex]?.length} at frames.${rowIndex}`,
  );
}

function decodeFrame([timestampMs, ...values]: FrameRow, clipFile: ClipFile): PoseFrame {
  const joints: PoseFrame['joints'] = {};
  for (const jointName of JOINT_NAMES) {
    const jointIndex = clipFile.jointNames.indexOf(jointName);
    if (jointIndex === -1) continue;
    const [x, y, confidence] = values.slice(jointIndex * VALUES_PER_JOINT);
    if (typeof x === 'number' && typeof y === 'number' && confidence) {
      joints[jointName] = { x, y, confidence };
    }
  }
  return {
    timestampMs,
    imageWidth: clipFile.imageWidth,
    imageHeight: clipFile.imageHeight,
    joints,
  };
}

/** Decodes the parsed JSON of a clip file. Throws an error that names each invalid field. */
export function parsePoseClip(json: unknown): PoseClip {
  const result = v.safeParse(clipFileSchema, json);
  if (!result.success) throw new Error(`Invalid pose clip:\n${v.summarize(result.issues)}`);
  const clipFile = result.output;
  assertRowLengths(clipFile);
  const { id, view, expectedRepCount, exercise } = clipFile;
  const frames = clipFile.frames.map((row) => decodeFrame(row, clipFile));
  return { id, view, expectedRepCount, exercise, frames };
}
