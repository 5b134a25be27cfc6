import { z } from 'zod';

import { JOINT_NAMES, type PoseFrame } from '../../src/domain/pose';
import type { Exercise } from '../../src/domain/records';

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
const frameRowSchema = z.tuple([z.number()], z.number().nullable());

const clipFileSchema = z
  .object({
    id: z.string().optional(),
    view: z.string().optional(),
    expectedRepCount: z.int().nonnegative().optional(),
    exercise: z.enum(['pushup', 'squat']),
    imageWidth: z.number().positive(),
    imageHeight: z.number().positive(),
    jointNames: z.array(z.string()),
    frames: z.array(frameRowSchema),
  })
  .superRefine(({ jointNames, frames }, context) => {
    const rowLength = 1 + VALUES_PER_JOINT * jointNames.length;
    const rowIndex = frames.findIndex((row) => row.length !== 1 && row.length !== rowLength);
    if (rowIndex !== -1) {
      context.addIssue({
        code: 'custom',
        path: ['frames', rowIndex],
        message: `Expected 1 or ${rowLength} values, received ${frames[rowIndex]?.length}`,
      });
    }
  });

type ClipFile = z.infer<typeof clipFileSchema>;
type FrameRow = z.infer<typeof frameRowSchema>;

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
  const { data: clipFile, error } = clipFileSchema.safeParse(json);
  if (error) {
    throw new Error(`Invalid pose clip:\n${z.prettifyError(error)}`, { cause: error });
  }
  const { id, view, expectedRepCount, exercise } = clipFile;
  const frames = clipFile.frames.map((row) => decodeFrame(row, clipFile));
  return { id, view, expectedRepCount, exercise, frames };
}
