import { StyleSheet, View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';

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

/** Takes the free space above the cue, and draws a viewfinder with a faint body in it. */
export function FramingGuide({ exercise, isVisible }: FramingGuideProps) {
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
          <G opacity={0.55}>
            <ExerciseFigure exercise={exercise} />
          </G>
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
