import { BEND_EXERCISES, generateReps, gradeReps, listRepProblems } from './frameSequences';

describe.each(BEND_EXERCISES)('%s', (exercise) => {
  it('asks a user whose shallow rep points straight at the camera to turn', () => {
    const options = { repCount: 1, turnAngles: [132], viewDegrees: 90, flareDegrees: 0 };

    expect(listRepProblems(exercise, generateReps(exercise, options))).toContain('depthHidden');
  });

  it('counts 5 shallow reps 20° off head-on as partial', () => {
    const frames = generateReps(exercise, { style: 'shallow', repCount: 5, viewDegrees: 70 });

    expect(gradeReps(exercise, frames)).toEqual(Array(5).fill('partial'));
  });

  it('counts 10 reps to 90°, 20° off head-on, as full', () => {
    const turnAngles = Array(10).fill(90);
    const frames = generateReps(exercise, { repCount: 10, turnAngles, viewDegrees: 70 });

    expect(gradeReps(exercise, frames)).toEqual(Array(10).fill('full'));
  });

  it.each([0, 90])('counts 5 reps to 170°, then 10 to 130°, at %i°', (viewDegrees) => {
    const frames = generateReps(exercise, {
      repCount: 15,
      turnAngles: Array(15).fill(100),
      endAngles: [...Array(5).fill(170), ...Array(10).fill(130)],
      viewDegrees,
    });

    expect(gradeReps(exercise, frames)).toHaveLength(15);
  });
});
