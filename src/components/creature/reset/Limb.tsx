import { Rect } from 'react-native-svg';

import { getBodyTones, type PartProps } from '../drawing/appearance';
import { GradientFill } from '../drawing/GradientFill';
import { createVerticalPaint } from '../drawing/paints';
import { Stroke } from '../drawing/Stroke';
import type { Side } from '../rendering/figurePose';
import { GRID_CENTER, type GridBounds } from '../rendering/geometry';
import { useRenderer } from '../rendering/RendererContext';
import { RIG } from './posture';

const DIMENSIONS = {
  Arm: { segmentLength: RIG.armLength / 2, radius: 8.5 },
  Leg: { segmentLength: RIG.legLength / 2, radius: 11.5 },
};

export const LIMB_OUTLINE_COLOR = '#E5762A';

interface LimbProps extends PartProps {
  side: Side;
  kind: keyof typeof DIMENSIONS;
  /** Shades the limb as being on the far side of the body. */
  isFar?: boolean;
}

/** Two equal segments. Each hangs from the grid center until `getLimbPose` positions it. */
export function Limb({ appearance, side, kind, isFar = false }: LimbProps) {
  const { Joint, Layer } = useRenderer();
  const { segmentLength, radius } = DIMENSIONS[kind];
  const [x, y] = GRID_CENTER;
  const margin = radius + 2;
  const bounds: GridBounds = [x - margin, y - margin, x + margin, y + segmentLength + margin];
  const capsule = {
    x: x - radius,
    y: y - radius,
    width: 2 * radius,
    height: segmentLength + 2 * radius,
    rx: radius,
  };

  // A limb starts in the color that the torso has at its root, so the two merge.
  const [, midtone, shadow] = getBodyTones(appearance);
  const tipColor = isFar ? shadow : midtone;
  const rootColor = kind === 'Arm' ? shadow : tipColor;

  // The outline keeps a hand visible in front of the torso, the head and the wings.
  const handLength = 0.8 * segmentLength;
  const handOutline = `M${x - radius} ${y + segmentLength - handLength}v${handLength}a${radius} ${radius} 0 0 0 ${2 * radius} 0v${-handLength}`;

  return (
    <>
      <Joint name={`${side}${kind}Upper`}>
        <Layer bounds={bounds}>
          <GradientFill paint={createVerticalPaint(rootColor, tipColor)}>
            <Rect {...capsule} />
          </GradientFill>
        </Layer>
      </Joint>
      <Joint name={`${side}${kind}Lower`}>
        <Layer bounds={bounds}>
          <Rect {...capsule} fill={tipColor} />
          {kind === 'Arm' && (
            <Stroke path={handOutline} width={1.5} color={LIMB_OUTLINE_COLOR} opacity={0.55} />
          )}
        </Layer>
      </Joint>
    </>
  );
}
