import { render, screen } from '@testing-library/react-native';

import { RESET_MOVES } from '../../../domain/dailyReset/resetMoves';
import { CREATURE_FORMS } from '../../../domain/records';
import { ResetCreature } from '../ResetCreature';
import { advanceTime, countSvgViews, getJointStyle, withVisibility } from './animationHelpers';

function createNeckTilts({ isPlaying = true, isVisible = true } = {}) {
  return withVisibility(
    isVisible,
    <ResetCreature form={4} move="neckTilts" stance="standing" size={300} isPlaying={isPlaying} />,
  );
}

function getHeadTiltDegrees() {
  return parseFloat(
    getJointStyle('head').transform.find((operation) => 'rotate' in operation).rotate,
  );
}

it.each(CREATURE_FORMS)('exposes form %i as an image named by label', (form) => {
  render(
    <ResetCreature
      form={form}
      move="marching"
      stance="seated"
      size={300}
      isPlaying
      label="Marching"
    />,
  );

  expect(screen.getByRole('img', { name: 'Marching' })).toBeOnTheScreen();
});

it.each(RESET_MOVES)('draws %s as a single SVG when mounted paused', (move) => {
  render(<ResetCreature form={7} move={move} stance="seated" size={80} isPlaying={false} />);

  expect(countSvgViews()).toBe(1);
});

it('starts to move when isPlaying becomes true', () => {
  render(createNeckTilts({ isPlaying: false }));

  screen.rerender(createNeckTilts());
  advanceTime(2500);

  expect(getHeadTiltDegrees()).toBe(30);
});

it.each(['isPlaying', 'isVisible'])('holds its current frame when %s becomes false', (option) => {
  render(createNeckTilts());
  advanceTime(2500);

  screen.rerender(createNeckTilts({ [option]: false }));
  advanceTime(5000);

  expect(getHeadTiltDegrees()).toBe(30);
});

it('resumes from the frame at which it paused', () => {
  render(createNeckTilts());
  advanceTime(2500);
  screen.rerender(createNeckTilts({ isPlaying: false }));
  advanceTime(3000);

  screen.rerender(createNeckTilts());
  advanceTime(5000);

  expect(getHeadTiltDegrees()).toBe(-30);
});
