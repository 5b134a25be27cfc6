import { render, screen } from '@testing-library/react-native';

import { CreatureEvolution } from '../CreatureEvolution';
import { advanceTime, withVisibility } from './animationHelpers';

const STEP_MS = 100;

/** Each stage schedules the next from an effect, so React must render between the timeouts. */
function advanceTimeInSteps(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) advanceTime(STEP_MS);
}

function createEvolution(onReveal?: () => void) {
  return <CreatureEvolution fromForm={4} toForm={5} size={300} onReveal={onReveal} />;
}

it('does not call onReveal while the old form is visible', () => {
  const onReveal = jest.fn();
  render(createEvolution(onReveal));

  advanceTimeInSteps(1500);

  expect(onReveal).not.toHaveBeenCalled();
});

it('calls onReveal once', () => {
  const onReveal = jest.fn();
  render(createEvolution(onReveal));

  advanceTimeInSteps(6000);

  expect(onReveal).toHaveBeenCalledTimes(1);
});

it('keeps its timing when onReveal changes', () => {
  const latestOnReveal = jest.fn();
  render(createEvolution(jest.fn()));
  advanceTimeInSteps(1500);

  screen.rerender(createEvolution(latestOnReveal));
  advanceTimeInSteps(100);

  expect(latestOnReveal).toHaveBeenCalledTimes(1);
});

it('waits until the screen is visible', () => {
  const onReveal = jest.fn();
  render(withVisibility(false, createEvolution(onReveal)));
  advanceTimeInSteps(3000);
  expect(onReveal).not.toHaveBeenCalled();

  screen.rerender(withVisibility(true, createEvolution(onReveal)));
  advanceTimeInSteps(1600);

  expect(onReveal).toHaveBeenCalledTimes(1);
});

it.each([
  ['happy', 2500],
  ['calm', 4500],
])('shows the new form %s after %i ms', (expectedExpression, elapsedMs) => {
  render(createEvolution());

  advanceTimeInSteps(elapsedMs);

  expect(screen.UNSAFE_getByProps({ form: 5 }).props.expression).toBe(expectedExpression);
});
