import { creditReward, type Reward } from './ledger';
import type { AppData, StepDay } from './records';

export const STEPS_PER_CREDIT = 1_000;
export const STEP_CREDIT_REWARD: Reward = { minutes: 5, light: 5 };

export function countUnclaimedThousands(day: StepDay): number {
  return Math.floor(day.steps / STEPS_PER_CREDIT) - day.thousandsCredited;
}

export function calculateClaimableReward(stepDays: StepDay[]): Reward {
  const thousands = stepDays.reduce((sum, day) => sum + countUnclaimedThousands(day), 0);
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
    thousandsCredited: day.thousandsCredited + countUnclaimedThousands(day),
  }));
  return creditReward({ ...data, stepDays }, reward, {
    id: entryId,
    at: now.toISOString(),
    kind: 'steps',
    refId: null,
  });
}
