export function SpendScreen() {
  return null;
}
