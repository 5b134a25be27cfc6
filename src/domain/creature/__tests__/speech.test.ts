import { createInitialData } from '../../initialData';
import { getGreeting, isDozeTime, listTapReplies } from '../speech';

const NOON = new Date(2027, 0, 9, 12);

function createData(light: number, fields = {}) {
  const data = createInitialData('archive', NOON);
  return { ...data, creature: { ...data.creature, light }, ...fields };
}

function createLedger(kind: string, at: Date) {
  return [{ id: 'entry', at: at.toISOString(), kind, minutes: 5, refId: null }];
}

it.each([
  [22, 59, false],
  [23, 0, true],
  [4, 59, true],
  [5, 0, false],
])('at %i:%i dozes: %s', (hour, minute, expected) => {
  expect(isDozeTime(new Date(2027, 0, 9, hour, minute))).toBe(expected);
});

it.each([
  [5, 'morning'],
  [12, 'afternoon'],
  [19, 'evening'],
  [23, null],
])('greets at hour %i with %s', (hour, expected) => {
  expect(getGreeting(new Date(2027, 0, 9, hour))).toBe(expected);
});

it.each([
  ['inEgg', createData(10)],
  ['nearForm', createData(185)],
  ['nearStar', createData(285)],
  ['appsOpen', createData(300, { wallet: { unlockState: 'unlocked' } })],
  ['movedToday', createData(300, { ledger: createLedger('steps', NOON) })],
  ['company', createData(300, { ledger: createLedger('refund', NOON) })],
  ['company', createData(300, { ledger: createLedger('steps', new Date(2027, 0, 8, 12)) })],
])('answers a tap first with %s', (expected, data) => {
  expect(listTapReplies(data, NOON)[0]).toBe(expected);
});

it('answers sleepily at night', () => {
  expect(listTapReplies(createData(185), new Date(2027, 0, 9, 1))).toEqual(['sleepy', 'dreaming']);
});
