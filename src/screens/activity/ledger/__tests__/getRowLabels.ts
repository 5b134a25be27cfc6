import { screen } from '@testing-library/react-native';

/** Returns the VoiceOver label of each rendered ledger row, with plain spaces. */
export function getRowLabels(): string[] {
  return screen
    .queryAllByLabelText(/ min, \d+:\d\d/)
    .map((row) => row.props['aria-label'].replace(/\s/g, ' '));
}
