import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import type { CreatureForm } from '../../domain/records';
import { Creature } from './Creature';
import { CreatureFrame, type CreatureImageProps } from './CreatureFrame';
import { CreatureSilhouette } from './CreatureSilhouette';
import { WHITE } from './drawing/appearance';
import { EvolutionFlash } from './evolution/EvolutionFlash';
import { EvolutionRings } from './evolution/EvolutionRings';
import { useEvolutionStage } from './evolution/useEvolutionStage';
import { useEvolutionStyles } from './evolution/useEvolutionStyles';

interface CreatureEvolutionProps extends CreatureImageProps {
  fromForm: CreatureForm;
  toForm: CreatureForm;
  /** Level of the light fill of `toForm`, 0 to 1. */
  progress?: number;
  /** Called once, when `toForm` has replaced `fromForm`. */
  onReveal?: () => void;
}

/** Plays once on mount. Its rings extend 10% of `size` beyond each edge. */
export function CreatureEvolution({
  fromForm,
  toForm,
  size,
  progress,
  label,
  onReveal,
}: CreatureEvolutionProps) {
  const stage = useEvolutionStage(onReveal);
  const isRevealed = stage !== 'waiting' && stage !== 'brightening';
  const { oldFormStyle, whiteOverlayStyle, newFormStyle, flashStyle } = useEvolutionStyles(
    stage !== 'waiting',
    isRevealed,
  );

  return (
    <CreatureFrame size={size} label={label}>
      <EvolutionRings size={size} isExpanded={isRevealed} />
      <Animated.View style={[StyleSheet.absoluteFill, flashStyle]}>
        <EvolutionFlash size={size} />
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, oldFormStyle]}>
        <Creature form={fromForm} size={size} progress={1} isAnimated={false} />
        <Animated.View style={[StyleSheet.absoluteFill, whiteOverlayStyle]}>
          <CreatureSilhouette form={fromForm} size={size} color={WHITE} />
        </Animated.View>
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, newFormStyle]}>
        <Creature
          form={toForm}
          size={size}
          progress={progress}
          expression={stage === 'idle' ? 'calm' : 'happy'}
          reactionCount={isRevealed ? 1 : 0}
        />
      </Animated.View>
    </CreatureFrame>
  );
}
