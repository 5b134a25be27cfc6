import { Path } from 'react-native-svg';

import { useRenderer } from '../rendering/RendererContext';
import type { PartProps } from './appearance';
import { WING_SHAPES } from './Appendages';
import { HATCHLING_HEAD_OFFSET } from './Hatchling';
import { CROWN_OUTLINES, OUTLINES } from './outlines';
import { getRestingArmTransform, SHOULDER_PIVOT } from './StandingBody';
import { SymmetricPair } from './SymmetricPair';

/** The outlines of a form in the inherited fill. It has no layers, so it needs a `StaticCanvas`. */
export function SilhouetteFigure({ appearance }: PartProps) {
  const { Group } = useRenderer();
  const { stage, ears, wings, hasTail, hasCrown } = appearance;

  if (stage === 'egg') return <Path d={OUTLINES.egg} />;

  if (stage === 'hatchling') {
    return (
      <>
        <Group transform={HATCHLING_HEAD_OFFSET}>
          <Path d={OUTLINES.head} />
        </Group>
        <Path d={OUTLINES.shell} />
      </>
    );
  }

  const wingOutlines = wings ? WING_SHAPES[wings.pairCount].outlines : [];
  return (
    <>
      <SymmetricPair>
        {wingOutlines.map((outline) => (
          <Path key={outline} d={outline} />
        ))}
        {ears && <Path d={OUTLINES.ear} />}
        <Group transform={getRestingArmTransform(appearance)} pivot={SHOULDER_PIVOT}>
          <Path d={OUTLINES.arm} />
        </Group>
        <Path d={OUTLINES.leg} />
      </SymmetricPair>
      {hasTail && <Path d={OUTLINES.tail} />}
      {hasCrown && <Path d={CROWN_OUTLINES.center + CROWN_OUTLINES.sides} />}
      <Path d={OUTLINES.torso} />
      <Path d={OUTLINES.head} />
    </>
  );
}
