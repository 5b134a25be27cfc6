import { parsePoseClip } from '../poseClip';

const CLIP_FILE = {
  exercise: 'squat',
  imageWidth: 480,
  imageHeight: 640,
  jointNames: ['leftHip', 'nose'],
  frames: [[40, 0.1, 0.2, 0.9, 0.3, 0.4, 0.8]],
};

describe('parsePoseClip', () => {
  it('decodes the joints in the order of jointNames', () => {
    expect(parsePoseClip(CLIP_FILE).frames).toEqual([
      {
        timestampMs: 40,
        imageWidth: 480,
        imageHeight: 640,
        joints: {
          leftHip: { x: 0.1, y: 0.2, confidence: 0.9 },
          nose: { x: 0.3, y: 0.4, confidence: 0.8 },
        },
      },
    ]);
  });

  it.each([
    ['only a timestamp', [0]],
    ['null coordinates or a confidence of 0', [0, null, null, 0.9, 0, 0, 0]],
  ])('decodes no joints from a row with %s', (_description, row) => {
    expect(parsePoseClip({ ...CLIP_FILE, frames: [row] }).frames[0].joints).toEqual({});
  });

  it('names an invalid field', () => {
    expect(() => parsePoseClip({ ...CLIP_FILE, exercise: 'lunge' })).toThrow('at exercise');
  });

  it('names a row of the wrong length', () => {
    expect(() => parsePoseClip({ ...CLIP_FILE, frames: [[0], [40, 0.1]] })).toThrow(
      /Expected 1 or 7 values, received 2 at frames\.1/,
    );
  });
});
