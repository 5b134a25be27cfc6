/** Two taps at one position within this interval are one gesture. */
export const DOUBLE_TAP_INTERVAL_MS = 300;
