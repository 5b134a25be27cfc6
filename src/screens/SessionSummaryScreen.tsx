export function SessionSummaryScreen() {
  return null;
}
