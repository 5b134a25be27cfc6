export function EarningGuideScreen() {
  return null;
}
