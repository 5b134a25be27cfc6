import { getDayKey } from '../calendar';
import type { AppData } from '../records';
import { getSkyProgress } from '../sky/sky';
import { isEarning } from '../wallet/ledger';
import { getFormProgress } from './creature';

/** A key under `creature.lines` in the locale files. */
export type CreatureLine =
  | 'morning'
  | 'afternoon'
  | 'evening'
  | 'newStar'
  | 'sleepy'
  | 'dreaming'
  | 'inEgg'
  | 'appsOpen'
  | 'nearForm'
  | 'nearStar'
  | 'movedToday'
  | 'company'
  | 'lightStays'
  | 'anyPace';

type ReplyContext = Pick<AppData, 'creature' | 'wallet' | 'ledger'>;

const DOZE_START_HOUR = 23;
const DOZE_END_HOUR = 5;
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 19;
/** A form or a star is near when at most this much light remains. */
const NEAR_LIGHT = 20;

export function isDozeTime(now: Date): boolean {
  return now.getHours() >= DOZE_START_HOUR || now.getHours() < DOZE_END_HOUR;
}

/** Depends on the hour alone, never on how long the user was away. Null while it dozes. */
export function getGreeting(now: Date): CreatureLine | null {
  if (isDozeTime(now)) return null;
  if (now.getHours() < AFTERNOON_START_HOUR) return 'morning';
  return now.getHours() < EVENING_START_HOUR ? 'afternoon' : 'evening';
}

function hasEarnedToday({ ledger }: ReplyContext, now: Date): boolean {
  const entry = ledger.findLast(isEarning);
  return entry !== undefined && getDayKey(new Date(entry.at)) === getDayKey(now);
}

/** Returns the lines that fit the moment, the most specific first. */
export function listTapReplies(data: ReplyContext, now: Date): CreatureLine[] {
  if (isDozeTime(now)) return ['sleepy', 'dreaming'];

  const { light } = data.creature;
  const { form, nextForm, remainingLight } = getFormProgress(light);
  const conditions: [CreatureLine, boolean][] = [
    ['appsOpen', data.wallet.unlockState === 'unlocked'],
    ['nearForm', nextForm !== null && remainingLight <= NEAR_LIGHT],
    ['nearStar', getSkyProgress(light).remainingLight <= NEAR_LIGHT],
    ['inEgg', form === 1],
    ['movedToday', hasEarnedToday(data, now)],
  ];
  const specificLines = conditions.filter(([, isMet]) => isMet).map(([line]) => line);
  return [...specificLines, 'company', 'lightStays', 'anyPace'];
}
