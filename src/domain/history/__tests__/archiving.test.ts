import { createEmptyHistory, mergeHistories } from '../archiving';
import { createStepDay } from './createTestTimeline';

it.each([
  [8_000, 0],
  [2_000, 8_000],
])('keeps the higher count of a step day recorded with %d and then %d steps', (older, newer) => {
  const [olderHistory, newerHistory] = [older, newer].map((steps) => ({
    ...createEmptyHistory(),
    stepDays: [createStepDay('2026-11-02', steps)],
  }));

  expect(mergeHistories(olderHistory, newerHistory).stepDays).toMatchObject([{ steps: 8_000 }]);
});
