import { interceptCalls } from '../src/services/interceptCalls';
import type { ScreenTime } from '../src/services/screenTime';

export interface RecordedCall {
  name: keyof ScreenTime;
  args: unknown[];
}

/** Returns `screenTime` with a record of the calls that are made through it. */
export function createFakeScreenTime(screenTime: ScreenTime) {
  const calls: RecordedCall[] = [];
  const recorded = interceptCalls({ screenTime }, (runCall, _, name, args) => {
    calls.push({ name: name as keyof ScreenTime, args });
    return runCall();
  });
  return { ...recorded.screenTime, calls };
}
