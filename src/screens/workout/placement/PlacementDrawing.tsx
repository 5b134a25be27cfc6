import { StyleSheet, View } from 'react-native';
import { Ellipse, Svg } from 'react-native-svg';

import { GradientFill } from '../../../components/creature/drawing/GradientFill';
import type { Paint } from '../../../components/creature/drawing/paints';
import { EXERCISE_DRAWINGS } from '../../../components/exercise/exerciseDrawings';
import { StarField } from '../../../components/StarField';
import type { Exercise } from '../../../domain/records';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { spacing } from '../../../theme/layout';
import { placementColors } from '../../../theme/placementColors';
import { ExerciseFigure } from './ExerciseFigure';
import { FloorScene, TableScene } from './scenes';

interface PlacementDrawingProps {
  exercise: Exercise;
}

const MIN_HEIGHT = 120;
/** At large text sizes the content scrolls, so `flexGrow` adds no height. */
const LARGE_TEXT_MIN_HEIGHT = 240;

const FLOOR_PAINT: Paint = {
  geometry: { x1: 0, y1: 0, x2: 0, y2: 1 },
  stops: [
    [0, placementColors.shirt, 0.34],
    [1, placementColors.shirt, 0.06],
  ],
};

/** Shows where the phone stands. VoiceOver skips it, because the text below says the same. */
export function PlacementDrawing({ exercise }: PlacementDrawingProps) {
  const { placement } = EXERCISE_DRAWINGS[exercise];
  const minHeight = useIsLargeText() ? LARGE_TEXT_MIN_HEIGHT : MIN_HEIGHT;
  return (
    <View aria-hidden style={[styles.container, { minHeight }]}>
      <View style={styles.sky}>
        <StarField />
      </View>
      <Svg width="100%" height="100%" viewBox="20 36 370 240" style={StyleSheet.absoluteFill}>
        <GradientFill paint={FLOOR_PAINT}>
          <Ellipse cx={205} cy={226} rx={182} ry={48} />
        </GradientFill>
        {placement.surface === 'table' ? (
          <TableScene />
        ) : (
          <FloorScene distanceMeters={placement.distanceMeters} />
        )}
        <ExerciseFigure exercise={exercise} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { position: 'absolute', width: '100%', height: '58%' },
  container: { flexGrow: 1, marginHorizontal: -spacing.sm, overflow: 'hidden' },
});
