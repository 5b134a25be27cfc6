import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { GuardedPressable } from '../GuardedPressable';

/** One button whose label names the number of presses, beside a button with a constant label. */
function Buttons({ onOtherPress }) {
  const [pageIndex, setPageIndex] = useState(0);
  return (
    <>
      <GuardedPressable
        aria-label={`Page ${pageIndex}`}
        onPress={() => setPageIndex(pageIndex + 1)}
      />
      <GuardedPressable aria-label="Other" onPress={onOtherPress} />
    </>
  );
}

let eventTimeMs = 0;

function tapControl(label, { afterMs = 10_000, pageY = 700 } = {}) {
  eventTimeMs += afterMs;
  const event = { timeStamp: eventTimeMs, nativeEvent: { pageX: 100, pageY } };
  fireEvent.press(screen.getByLabelText(label), event);
}

const onOtherPress = jest.fn();

beforeEach(() => {
  onOtherPress.mockClear();
  render(<Buttons onOtherPress={onOtherPress} />);
});

it.each([120, 200])('ignores a tap on the next button %d ms later', (afterMs) => {
  tapControl('Page 0');

  tapControl('Page 1', { afterMs });

  expect(screen.getByLabelText('Page 1')).toBeOnTheScreen();
});

it('ignores the third tap of a triple tap', () => {
  tapControl('Page 0');

  tapControl('Page 1', { afterMs: 200 });
  tapControl('Page 1', { afterMs: 200 });

  expect(screen.getByLabelText('Page 1')).toBeOnTheScreen();
});

it('accepts a deliberate tap on the next button', () => {
  tapControl('Page 0');

  tapControl('Page 1', { afterMs: 350 });

  expect(screen.getByLabelText('Page 2')).toBeOnTheScreen();
});

it('accepts a quick tap at another position', () => {
  tapControl('Page 0');

  tapControl('Other', { afterMs: 120, pageY: 300 });

  expect(onOtherPress).toHaveBeenCalledTimes(1);
});

it('accepts quick repeated taps on one button', () => {
  tapControl('Other');

  tapControl('Other', { afterMs: 120 });

  expect(onOtherPress).toHaveBeenCalledTimes(2);
});
