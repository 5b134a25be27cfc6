export function DailyResetScreen() {
  return null;
}
