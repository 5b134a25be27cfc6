import { Ellipse } from 'react-native-svg';

import { WHITE } from '../drawing/appearance';
import { Stroke } from '../drawing/Stroke';
import { useRenderer } from '../rendering/RendererContext';
import type { MotionGuide } from './moveAnimation';

const ARROW_OUTLINE_COLOR = '#46287A';
const ARROWHEAD_LENGTH = 9;
const ARROWHEAD_HALF_ANGLE_RADIANS = 0.65;

function createArrowPath({ center, radii, arcDegrees: [start, end] }: Required<MotionGuide>) {
  function getPoint(degrees: number) {
    const radians = (degrees * Math.PI) / 180;
    return {
      x: center[0] + radii[0] * Math.cos(radians),
      y: center[1] + radii[1] * Math.sin(radians),
    };
  }

  const tail = getPoint(start);
  const tip = getPoint(end);
  const largeArcFlag = Math.abs(end - start) > 180 ? 1 : 0;
  const sweepFlag = end > start ? 1 : 0;
  const arc = `M${tail.x} ${tail.y}A${radii.join(' ')} 0 ${largeArcFlag} ${sweepFlag} ${tip.x} ${tip.y}`;

  // On a tight arc, an arrowhead looks centered when it follows a short chord, not the tangent.
  const chordStart = getPoint(end - (end - start) / 10);
  const chordRadians = Math.atan2(chordStart.y - tip.y, chordStart.x - tip.x);
  const arrowheadLines = [-1, 1].map((direction) => {
    const radians = chordRadians + direction * ARROWHEAD_HALF_ANGLE_RADIANS;
    const x = tip.x + ARROWHEAD_LENGTH * Math.cos(radians);
    const y = tip.y + ARROWHEAD_LENGTH * Math.sin(radians);
    return `M${tip.x} ${tip.y}L${x} ${y}`;
  });
  return arc + arrowheadLines.join('');
}

/** The dark outline keeps the arrow visible in front of pale wings. */
function Arrow(guide: Required<MotionGuide>) {
  const path = createArrowPath(guide);
  return (
    <>
      <Stroke path={path} width={7} color={ARROW_OUTLINE_COLOR} opacity={0.55} />
      <Stroke path={path} width={3.5} opacity={0.9} />
    </>
  );
}

function Guide({ center, radii, arcDegrees }: MotionGuide) {
  const { Layer } = useRenderer();
  const [x, y] = center;
  const halfWidth = radii[0] + ARROWHEAD_LENGTH;
  const halfHeight = radii[1] + ARROWHEAD_LENGTH;
  return (
    <Layer bounds={[x - halfWidth, y - halfHeight, x + halfWidth, y + halfHeight]}>
      {arcDegrees ? (
        <Arrow center={center} radii={radii} arcDegrees={arcDegrees} />
      ) : (
        <Ellipse
          cx={x}
          cy={y}
          rx={radii[0]}
          ry={radii[1]}
          fill="none"
          stroke={WHITE}
          strokeWidth={2.5}
        />
      )}
    </Layer>
  );
}

interface MotionGuidesProps {
  guides: readonly MotionGuide[];
  /** Selects the guides to draw: rings belong behind the body, and arrows in front of it. */
  shape: 'ring' | 'arrow';
}

export function MotionGuides({ guides, shape }: MotionGuidesProps) {
  const { Joint } = useRenderer();
  return guides.map((guide, index) => {
    const guideShape = guide.arcDegrees ? 'arrow' : 'ring';
    if (guideShape !== shape) return null;
    return (
      <Joint key={index} name={`guide${index}`} pivot={guide.center}>
        <Guide {...guide} />
      </Joint>
    );
  });
}
