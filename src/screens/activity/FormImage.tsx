import { CreatureSilhouette } from '../../components/creature/CreatureSilhouette';
import { CreatureThumbnail } from '../../components/creature/CreatureThumbnail';
import type { CreatureForm } from '../../domain/records';
import { useAppState } from '../../store/StoreContext';
import { nightPalette } from '../../theme/colors';

interface FormImageProps {
  form: CreatureForm;
  size: number;
}

/** The creature in `form`, or its silhouette until the user has reached that form. */
export function FormImage({ form, size }: FormImageProps) {
  const isReached = useAppState((state) => form <= state.data.creature.form);
  if (isReached) return <CreatureThumbnail form={form} size={size} />;
  return <CreatureSilhouette form={form} size={size} color={nightPalette.fill} />;
}
