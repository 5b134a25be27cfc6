export function HealthNoticeScreen() {
  return null;
}
