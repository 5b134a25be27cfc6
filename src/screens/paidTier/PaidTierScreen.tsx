export function PaidTierScreen() {
  return null;
}
