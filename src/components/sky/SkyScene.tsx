import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { ConstellationProgress } from '../../domain/sky/sky';
import { spacing } from '../../theme/layout';
import type { CreatureExpression } from '../creature/motion/facePose';
import { CurrentCreature } from '../CurrentCreature';
import { AnimatedFigure } from './AnimatedFigure';
import { calculateFigureScale } from './figureLayout';
import { ShootingStar } from './ShootingStar';

interface SkySceneProps {
  constellation: ConstellationProgress;
  newStarCount: number;
  height: number;
  expression?: CreatureExpression;
  hasShootingStar?: boolean;
}

const CREATURE_TO_HEIGHT_RATIO = 0.5;
const MAX_CREATURE_SIZE = 156;
/** The part of the creature's square that a figure must leave free. The rest is its aura. */
const CREATURE_BODY_RATIO = 0.8;

/** The creature in the lower left corner, under a constellation. It is as wide as a night screen. */
export function SkyScene({
  constellation: { id, litStarCount },
  newStarCount,
  height,
  expression,
  hasShootingStar,
}: SkySceneProps) {
  const width = useSafeAreaFrame().width - 2 * spacing.xl;
  const creatureSize = Math.min(MAX_CREATURE_SIZE, Math.round(height * CREATURE_TO_HEIGHT_RATIO));
  const bodySize = Math.round(creatureSize * CREATURE_BODY_RATIO);
  const frameAbove = { width, height: height - bodySize };
  const frameBeside = { width: width - bodySize, height };
  const isLargerAbove =
    calculateFigureScale(id, frameAbove) > calculateFigureScale(id, frameBeside);

  return (
    <View style={[styles.scene, { width, height }]}>
      {hasShootingStar && <ShootingStar distance={0.75 * width} />}
      <AnimatedFigure
        key={`${id}/${litStarCount}`}
        id={id}
        litStarCount={litStarCount}
        newStarCount={newStarCount}
        isTwinkling
        {...(isLargerAbove ? frameAbove : frameBeside)}
      />
      <View style={styles.creature}>
        <CurrentCreature size={creatureSize} expression={expression} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignItems: 'flex-end' },
  creature: { position: 'absolute', left: -spacing.md, bottom: -spacing.sm },
});
