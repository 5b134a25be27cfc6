import type { ReactNode } from 'react';
import { Path, Svg } from 'react-native-svg';

import { skyColors } from '../../theme/skyColors';
import { createLinesPath, createStarsPath, type FigureLayout } from './figureLayout';

interface FigureOutlineProps {
  layout: FigureLayout;
  litStarCount: number;
  /** SVG elements to draw above the outline. */
  children?: ReactNode;
}

/** Small enough for a lit star to cover. */
const RING_RADIUS_RATIO = 0.85;

/** Solid lines between the lit stars, and dotted lines and rings where stars are still to come. */
export function FigureOutline({ layout, litStarCount, children }: FigureOutlineProps) {
  const { width, height, stars, lines, lineWidth } = layout;
  const litLines = lines.filter((line) => line.endIndex < litStarCount);
  const unlitLines = lines.filter((line) => line.endIndex >= litStarCount);
  return (
    <Svg width={width} height={height}>
      {litStarCount < stars.length && (
        <>
          <Path
            d={createLinesPath(unlitLines)}
            stroke={skyColors.unlitLine}
            strokeWidth={0.8 * lineWidth}
            strokeDasharray={[2 * lineWidth, 3.5 * lineWidth]}
          />
          <Path
            d={createStarsPath(stars.slice(litStarCount), RING_RADIUS_RATIO)}
            fill="none"
            stroke={skyColors.unlitStar}
            strokeWidth={0.8 * lineWidth}
          />
        </>
      )}
      {litLines.length > 0 && (
        <Path d={createLinesPath(litLines)} stroke={skyColors.litLine} strokeWidth={lineWidth} />
      )}
      {children}
    </Svg>
  );
}
