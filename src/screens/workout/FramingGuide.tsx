import { StyleSheet, View } from 'react-native';
import { ClipPath, G, Path, Rect, Svg } from 'react-native-svg';

import { EXERCISE_DRAWINGS } from '../../components/exercise/exerciseDrawings';
import type { Exercise } from '../../domain/records';
import { fixedColors } from '../../theme/colors';
import { ExerciseFigure } from './placement/ExerciseFigure';

interface FramingGuideProps {
  exercise: Exercise;
  isVisible: boolean;
}

const CORNERS_PATH = [
  'M104 70V54q0-16 16-16h16',
  'M344 38h16q16 0 16 16v16',
  'M376 204v16q0 16-16 16h-16',
  'M136 236h-16q-16 0-16-16v-16',
].join(' ');

/** Enlarges the figure about its shoulders, until its legs leave the viewfinder. */
const UPPER_BODY_TRANSFORM = 'translate(240 140) scale(1.6) translate(-250 -96)';

/** Takes the free space above the cue, and draws a viewfinder with a faint body in it. */
export function FramingGuide({ exercise, isVisible }: FramingGuideProps) {
  const isUpperBodyOnly = EXERCISE_DRAWINGS[exercise].placement.surface === 'table';
  return (
    <View aria-hidden style={styles.container}>
      {isVisible && (
        <Svg width="100%" height="100%" viewBox="80 32 320 210" style={StyleSheet.absoluteFill}>
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={fixedColors.white}
            strokeOpacity={0.7}
            strokeWidth={4}
            strokeLinecap="round"
          />
          <ClipPath id="viewfinder">
            <Rect x={104} y={38} width={272} height={198} />
          </ClipPath>
          <G opacity={0.55} clipPath="url(#viewfinder)">
            <G transform={isUpperBodyOnly ? UPPER_BODY_TRANSFORM : undefined}>
              <ExerciseFigure exercise={exercise} />
            </G>
          </G>
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
