import { Image, type ImageRequireSource } from 'react-native';

import type { CreatureForm } from '../../domain/records';
import { CreatureFrame, type CreatureImageProps } from './CreatureFrame';

/** Made by `npm run render:assets`. */
const FORM_IMAGES: Record<CreatureForm, ImageRequireSource> = {
  1: require('../../../assets/shield/form-1.png'),
  2: require('../../../assets/shield/form-2.png'),
  3: require('../../../assets/shield/form-3.png'),
  4: require('../../../assets/shield/form-4.png'),
  5: require('../../../assets/shield/form-5.png'),
  6: require('../../../assets/shield/form-6.png'),
  7: require('../../../assets/shield/form-7.png'),
};

interface CreatureThumbnailProps extends CreatureImageProps {
  form: CreatureForm;
}

/** A bitmap of `form`, sharp up to 100 points. It mounts 3 native nodes, and the SVG about 100. */
export function CreatureThumbnail({ form, size, label }: CreatureThumbnailProps) {
  return (
    <CreatureFrame size={size} label={label}>
      <Image source={FORM_IMAGES[form]} style={{ width: size, height: size }} />
    </CreatureFrame>
  );
}
