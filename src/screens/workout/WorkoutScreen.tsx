export function WorkoutScreen() {
  return null;
}
