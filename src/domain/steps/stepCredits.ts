import type { AppData, StepDay } from '../records';
import { creditReward, type Reward } from '../wallet/ledger';

export const STEPS_PER_CREDIT = 1_000;
export const STEP_CREDIT_REWARD: Reward = { minutes: 5, light: 5 };

export function countThousands(day: StepDay): number {
  return Math.floor(day.steps / STEPS_PER_CREDIT);
}

function countUnclaimedThousands(stepDays: StepDay[]): number {
  return stepDays.reduce(
    (sum, day) => sum + countThousands(day) - day.thousandsCredited + day.thousandsCarried,
    0,
  );
}

/** Adds the unclaimed thousands of `archivedDays` to the last of `recentDays`. */
export function carryUnclaimedThousands(archivedDays: StepDay[], recentDays: StepDay[]): StepDay[] {
  const thousands = countUnclaimedThousands(archivedDays);
  return recentDays.map((day) =>
    day === recentDays.at(-1)
      ? { ...day, thousandsCarried: day.thousandsCarried + thousands }
      : day,
  );
}

export function calculateClaimableReward(stepDays: StepDay[]): Reward {
  const thousands = countUnclaimedThousands(stepDays);
  return {
    minutes: thousands * STEP_CREDIT_REWARD.minutes,
    light: thousands * STEP_CREDIT_REWARD.light,
  };
}

/** Credits the unclaimed thousands of every day. Returns `data` itself when there are none. */
export function creditSteps(data: AppData, entryId: string, now: Date): AppData {
  const reward = calculateClaimableReward(data.stepDays);
  if (reward.minutes === 0) return data;

  const stepDays = data.stepDays.map((day) => ({
    ...day,
    thousandsCredited: countThousands(day),
    thousandsCarried: 0,
  }));
  return creditReward({ ...data, stepDays }, reward, {
    id: entryId,
    at: now.toISOString(),
    kind: 'steps',
    refId: null,
  });
}
