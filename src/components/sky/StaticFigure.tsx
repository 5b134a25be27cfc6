import { Path } from 'react-native-svg';

import type { ConstellationProgress } from '../../domain/sky/sky';
import { skyColors } from '../../theme/skyColors';
import { createFigureLayout, createStarsPath, type Size } from './figureLayout';
import { FigureOutline } from './FigureOutline';

interface StaticFigureProps extends Size {
  constellation: ConstellationProgress;
}

const HALO_TO_LINE_WIDTH_RATIO = 5;

/** A constellation as one small SVG, for lists. */
export function StaticFigure({ constellation, ...frame }: StaticFigureProps) {
  const { id, litStarCount } = constellation;
  const layout = createFigureLayout(id, frame);
  return (
    <FigureOutline layout={layout} litStarCount={litStarCount}>
      {litStarCount > 0 && (
        <Path
          d={createStarsPath(layout.stars.slice(0, litStarCount))}
          fill={skyColors.star}
          stroke={skyColors.starHalo}
          strokeWidth={HALO_TO_LINE_WIDTH_RATIO * layout.lineWidth}
        />
      )}
    </FigureOutline>
  );
}
