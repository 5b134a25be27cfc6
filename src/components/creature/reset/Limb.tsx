import { Stroke } from '../drawing/Stroke';
import type { LimbName } from '../rendering/figurePose';
import { GRID_CENTER } from '../rendering/geometry';
import { useRenderer } from '../rendering/RendererContext';

const SEGMENTS = ['Upper', 'Lower'] as const;

interface LimbProps {
  name: LimbName;
  length: number;
  width: number;
  color: string;
}

/** Two equal segments. Each hangs from the grid center until `getLimbPose` positions it. */
export function Limb({ name, length, width, color }: LimbProps) {
  const { Joint, Layer } = useRenderer();
  const [x, y] = GRID_CENTER;
  return SEGMENTS.map((segment) => (
    <Joint key={segment} name={`${name}${segment}`}>
      <Layer bounds={[x - width, y - width, x + width, y + length / 2 + width]}>
        <Stroke path={`M${x} ${y}v${length / 2}`} width={width} color={color} />
      </Layer>
    </Joint>
  ));
}
