import { StyleSheet, View } from 'react-native';
import { Ellipse, G, Path, Rect, Svg, Text } from 'react-native-svg';

import { GradientFill } from '../../../components/creature/drawing/GradientFill';
import type { Paint } from '../../../components/creature/drawing/paints';
import { StarField } from '../../../components/StarField';
import { EXERCISE_DRAWINGS } from '../../../components/exercise/exerciseDrawings';
import type { Exercise } from '../../../domain/records';
import { useTranslator } from '../../../hooks/useTranslator';
import { fixedColors } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';
import { placementColors } from '../../../theme/placementColors';
import { fontNames } from '../../../theme/typography';
import { ExerciseFigure } from './ExerciseFigure';
import { PhoneFigure } from './PhoneFigure';
import { TopViewInset } from './TopViewInset';

interface PlacementDrawingProps {
  exercise: Exercise;
}

const FLOOR_PAINT: Paint = {
  geometry: { x1: 0, y1: 0, x2: 0, y2: 1 },
  stops: [
    [0, placementColors.shirt, 0.34],
    [1, placementColors.shirt, 0.06],
  ],
};

const FIELD_OF_VIEW_PAINT: Paint = {
  geometry: { x1: 0, y1: 0, x2: 1, y2: 0 },
  stops: [
    [0, fixedColors.amber, 0.6],
    [0.35, placementColors.glow, 0.2],
    [1, placementColors.glow, 0],
  ],
};

/** Shows where the phone stands. VoiceOver skips it, because the text below says the same. */
export function PlacementDrawing({ exercise }: PlacementDrawingProps) {
  const { getText } = useTranslator();
  const { fieldOfViewPath, topView } = EXERCISE_DRAWINGS[exercise];
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.sky}>
        <StarField />
      </View>
      <Svg width="100%" height="100%" viewBox="0 -20 370 268" style={StyleSheet.absoluteFill}>
        <GradientFill paint={FLOOR_PAINT}>
          <Ellipse cx={185} cy={193} rx={181} ry={54} />
        </GradientFill>
        <GradientFill paint={FIELD_OF_VIEW_PAINT}>
          <Path d={fieldOfViewPath} />
        </GradientFill>
        <G strokeLinecap="round" strokeLinejoin="round">
          <Path
            d="M180 196H344L326 223H158Z"
            fill={placementColors.mat}
            stroke={placementColors.mat}
            strokeWidth={8}
          />
          <Path
            d="M66 184 152 212"
            stroke={fixedColors.white}
            strokeWidth={2}
            strokeDasharray="0.5 6"
          />
        </G>
        <Rect x={85} y={186} width={44} height={24} rx={12} fill={fixedColors.white} />
        <Text
          x={107}
          y={203}
          textAnchor="middle"
          fontFamily={fontNames.semibold}
          fontSize={14}
          fill={fixedColors.ink}
        >
          {getText('workout.placement.distance')}
        </Text>
        {topView && <TopViewInset {...topView} />}
        <PhoneFigure />
        <ExerciseFigure exercise={exercise} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { position: 'absolute', width: '100%', height: '58%' },
  container: { flexGrow: 1, minHeight: 170, marginHorizontal: -spacing.sm, overflow: 'hidden' },
});
