import { getResetProgress } from '../resetTimeline';

it('starts with a full minute of deep breaths', () => {
  expect(getResetProgress(0)).toEqual({
    move: 'deepBreaths',
    moveIndex: 0,
    nextMove: 'neckTilts',
    moveFraction: 0,
    remainingMoveMs: 60_000,
    completedMoveCount: 0,
    isComplete: false,
  });
});

it('changes the move at exactly 60 s', () => {
  expect(getResetProgress(59_999)).toMatchObject({ move: 'deepBreaths', completedMoveCount: 0 });
  expect(getResetProgress(60_000)).toMatchObject({ move: 'neckTilts', completedMoveCount: 1 });
});

it('measures the fraction and the remaining time within the current move', () => {
  expect(getResetProgress(255_000)).toMatchObject({ moveFraction: 0.25, remainingMoveMs: 45_000 });
});

it('has no next move during the ninth', () => {
  expect(getResetProgress(480_000)).toMatchObject({ move: 'reachAndRelease', nextMove: null });
});

it('is incomplete until 540 s', () => {
  expect(getResetProgress(539_999)).toMatchObject({ completedMoveCount: 8, isComplete: false });
});

it.each([540_000, 900_000])('stays at the end of the ninth move at %d ms', (activeMs) => {
  expect(getResetProgress(activeMs)).toMatchObject({
    move: 'reachAndRelease',
    moveFraction: 1,
    remainingMoveMs: 0,
    completedMoveCount: 9,
    isComplete: true,
  });
});

it('rejects a negative duration', () => {
  expect(() => getResetProgress(-1)).toThrow('activeMs must be at least 0, received -1');
});
