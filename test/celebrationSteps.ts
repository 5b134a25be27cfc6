import { runTimers } from './renderApp';

/** Runs an evolution's wait, brightening and cross-fade, each of which starts with a render. */
export async function waitForReveal() {
  for (const stageDurationMs of [400, 1_000, 180]) await runTimers(stageDurationMs);
}
