import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { ClipPath, LinearGradient, RadialGradient } from 'react-native-svg';

import { CREATURE_FORMS } from '../../../domain/records';
import { Creature } from '../Creature';
import { advanceTime, countSvgViews, getJointStyle, withVisibility } from './animationHelpers';

function getFigureTranslateY() {
  return getJointStyle('figure').transform.find((operation) => 'translateY' in operation)
    .translateY;
}

describe.each([true, false])('when isAnimated is %s', (isAnimated) => {
  it.each(CREATURE_FORMS)('exposes form %i as an image named by label', (form) => {
    render(<Creature form={form} size={200} isAnimated={isAnimated} label="Your creature" />);

    expect(screen.getByRole('img', { name: 'Your creature' })).toBeOnTheScreen();
  });
});

it('is hidden from accessibility without a label', () => {
  render(<Creature form={3} size={200} />);

  expect(screen.root).toHaveProp('aria-hidden', true);
});

it('gives every gradient and clip path of two instances a unique id', () => {
  render(
    <>
      <Creature form={5} size={200} />
      <Creature form={5} size={200} />
    </>,
  );

  const ids = [ClipPath, LinearGradient, RadialGradient]
    .flatMap((type) => screen.UNSAFE_getAllByType(type))
    .map((element) => element.props.id);
  expect(new Set(ids).size).toBe(ids.length);
});

it('is a single SVG when isAnimated is false', () => {
  render(<Creature form={7} size={44} isAnimated={false} />);

  expect(countSvgViews()).toBe(1);
});

describe('idle motion', () => {
  const creature = <Creature form={4} size={200} />;

  it('runs while the screen is visible', () => {
    render(withVisibility(true, creature));
    const initialStyle = getJointStyle('tail');

    advanceTime(500);

    expect(getJointStyle('tail')).not.toEqual(initialStyle);
  });

  it('requests no frame once the screen is hidden', () => {
    render(withVisibility(true, creature));
    advanceTime(500);

    screen.rerender(withVisibility(false, creature));
    advanceTime(500);

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('reactionCount', () => {
  function changeReactionCount(initialCount: number, nextCount: number) {
    render(<Creature form={3} size={320} reactionCount={initialCount} />);
    screen.rerender(<Creature form={3} size={320} reactionCount={nextCount} />);
  }

  it('shows the happy face when it increases', () => {
    changeReactionCount(4, 5);

    advanceTime(400);

    expect(getJointStyle('happyFace').opacity).toBe(1);
  });

  it('plays a hop when it increases', () => {
    changeReactionCount(4, 5);
    const restingY = getFigureTranslateY();

    advanceTime(250);

    expect(getFigureTranslateY()).toBeLessThan(restingY - 15);
  });

  it('returns to the calm face after the reaction', () => {
    changeReactionCount(4, 5);

    advanceTime(1500);

    expect(getJointStyle('happyFace').opacity).toBe(0);
  });

  it.each([4, 0])('plays nothing when it goes from 4 to %i', (nextCount) => {
    changeReactionCount(4, nextCount);

    advanceTime(400);

    expect(getJointStyle('happyFace').opacity).toBe(0);
  });

  it('causes no render beyond the one that delivers it', () => {
    const onRender = jest.fn();
    const wrapper = ({ children }) => (
      <Profiler id="creature" onRender={onRender}>
        {children}
      </Profiler>
    );
    render(<Creature form={3} size={320} reactionCount={0} />, { wrapper });
    onRender.mockClear();

    screen.rerender(<Creature form={3} size={320} reactionCount={1} />);
    advanceTime(1500);

    expect(onRender).toHaveBeenCalledTimes(1);
  });
});
