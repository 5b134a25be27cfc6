export function AppPickerScreen() {
  return null;
}
