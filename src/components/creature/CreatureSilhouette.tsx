import { View } from 'react-native';
import { convertToRGBA } from 'react-native-reanimated';
import { G } from 'react-native-svg';

import type { CreatureForm } from '../../domain/records';
import { CreatureFrame, type CreatureImageProps } from './CreatureFrame';
import { APPEARANCES } from './drawing/appearance';
import { SilhouetteFigure } from './drawing/SilhouetteFigure';
import { StaticCanvas } from './rendering/StaticCanvas';

interface CreatureSilhouetteProps extends CreatureImageProps {
  form: CreatureForm;
  /** May be translucent. */
  color: string;
}

/** The flat shape of a form. */
export function CreatureSilhouette({ form, size, color, label }: CreatureSilhouetteProps) {
  // The parts overlap, so the alpha of `color` is applied once, to the whole shape.
  const [red, green, blue, alpha] = convertToRGBA(color);
  const channels = [red, green, blue].map((channel) => Math.round(channel * 255));
  return (
    <CreatureFrame size={size} label={label}>
      <View style={{ opacity: alpha }}>
        <StaticCanvas size={size} pose={{}} lightSurfaceY={0}>
          <G fill={`rgb(${channels.join(', ')})`}>
            <SilhouetteFigure appearance={APPEARANCES[form]} />
          </G>
        </StaticCanvas>
      </View>
    </CreatureFrame>
  );
}
