import { createInitialData } from '../../initialData';
import { importLockJournal, type LockJournal } from '../lockJournal';

const NOW = new Date('2027-01-09T10:00:00Z');
const JOURNAL: LockJournal = {
  events: [{ kind: 'keep', id: 'keep-1', atSeconds: NOW.getTime() / 1000 - 60 }],
  hasSnapshot: true,
  hasLockedItems: true,
};

it('adds a keep event at the time of the press', () => {
  const data = importLockJournal(createInitialData('archive', NOW), JOURNAL, 'entry', NOW);

  expect(data.keepEvents).toEqual([{ id: 'keep-1', at: '2027-01-09T09:59:00.000Z' }]);
});

it('imports a keep event once', () => {
  const data = importLockJournal(createInitialData('archive', NOW), JOURNAL, 'entry', NOW);

  expect(importLockJournal(data, JOURNAL, 'entry', NOW)).toBe(data);
});
