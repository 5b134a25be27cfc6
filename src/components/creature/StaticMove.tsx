import { DEFAULT_PROGRESS, getLightSurfaceY } from './drawing/appearance';
import { StaticCanvas } from './rendering/StaticCanvas';
import { ResetFigure, type ResetFigureProps } from './reset/ResetFigure';
import { getResetPose } from './reset/resetPose';

interface StaticMoveProps extends ResetFigureProps {
  size: number;
}

/** The key pose of a move, as a single SVG. */
export function StaticMove({ size, ...figureProps }: StaticMoveProps) {
  const { appearance, animation } = figureProps;
  return (
    <StaticCanvas
      size={size}
      pose={getResetPose(appearance, animation.getFrame(animation.thumbnailPhase))}
      lightSurfaceY={getLightSurfaceY(appearance, DEFAULT_PROGRESS)}
    >
      <ResetFigure {...figureProps} />
    </StaticCanvas>
  );
}
