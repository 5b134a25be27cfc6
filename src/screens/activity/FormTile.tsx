import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FORM_THRESHOLDS } from '../../domain/creature/creature';
import type { CreatureForm } from '../../domain/records';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTranslator } from '../../hooks/useTranslator';
import { getFormName } from '../../i18n/creatureTexts';
import { nightPalette } from '../../theme/colors';
import { corners, spacing } from '../../theme/layout';
import { FormImage } from './FormImage';

interface FormTileProps {
  form: CreatureForm;
  currentForm: CreatureForm;
}

/** Four narrow tiles fill the first row. The three winged forms fill the second. */
const FIRST_WIDE_FORM = 5;
const NARROW_TILE = { flexBasis: '22%', imageSize: 68 } as const;
const WIDE_TILE = { flexBasis: '30%', imageSize: 92 } as const;

function getFormStatus(form: CreatureForm, currentForm: CreatureForm) {
  if (form === currentForm) return 'current';
  return form < currentForm ? 'reached' : 'upcoming';
}

/** A form's image, its name and the light that it needs. */
export function FormTile({ form, currentForm }: FormTileProps) {
  const translator = useTranslator();
  const tile = form < FIRST_WIDE_FORM ? NARROW_TILE : WIDE_TILE;
  const flexBasis = useIsLargeText() ? '100%' : tile.flexBasis;
  const status = getFormStatus(form, currentForm);
  const name = getFormName(translator, form);
  const requiredLight = translator.getText('creature.light', { light: FORM_THRESHOLDS[form] });
  return (
    <Card
      accessible
      aria-label={[name, requiredLight, translator.getText(`activity.forms.${status}`)].join(', ')}
      style={[styles.tile, { flexBasis }, status === 'current' && styles.current]}
    >
      <FormImage form={form} size={tile.imageSize} />
      <AppText variant="subheadStrong" isCentered numberOfLines={1} adjustsFontSizeToFit>
        {name}
      </AppText>
      <AppText
        variant="footnote"
        color={status === 'upcoming' ? 'secondaryText' : 'highlight'}
        isCentered
      >
        {requiredLight}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...corners.option,
    flexGrow: 1,
    alignItems: 'center',
    padding: 0,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  current: { borderColor: nightPalette.highlightBorder },
});
