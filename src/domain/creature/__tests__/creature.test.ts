import { createInitialData } from '../../initialData';
import { addLight, getFormForLight, getFormProgress } from '../creature';

const TIMESTAMP = '2027-01-09T10:00:00.000Z';
const EGG = { ...createInitialData('archive', new Date(TIMESTAMP)).creature, light: 45 };

it.each([
  [50, 2],
  [200, 3],
  [500, 4],
  [1_000, 5],
  [2_500, 6],
  [5_000, 7],
])('begins at exactly %i light with form %i', (light, form) => {
  expect([getFormForLight(light - 1), getFormForLight(light)]).toEqual([form - 1, form]);
});

it('passes two thresholds in one evolution', () => {
  expect(addLight(EGG, 160, TIMESTAMP)).toMatchObject({ form: 3, lastEvolvedAt: TIMESTAMP });
});

it('rejects a negative amount of light', () => {
  expect(() => addLight(EGG, -1, TIMESTAMP)).toThrow('received -1');
});

it('measures progress from the start of the current form', () => {
  expect(getFormProgress(750)).toEqual({
    form: 4,
    nextForm: 5,
    remainingLight: 250,
    fraction: 0.5,
  });
});

it('reports full progress in the final form', () => {
  expect(getFormProgress(9_000)).toEqual({
    form: 7,
    nextForm: null,
    remainingLight: 0,
    fraction: 1,
  });
});
