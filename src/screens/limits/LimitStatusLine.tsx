import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { hasAnyLimit } from '../../domain/limits/limits';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useTranslator } from '../../hooks/useTranslator';
import { DETAIL_SEPARATOR } from '../../i18n/limitTexts';
import { useStackNavigation } from '../../navigation/routes';
import { useAppState } from '../../store/StoreContext';
import { sizes, spacing } from '../../theme/layout';
import { usePalette } from '../../theme/usePalette';
import { listStatusParts } from './limitStatus';

/** The last line of Home's first card, which says what applies now and opens Limits. */
export function LimitStatusLine() {
  const isShown = useAppState(({ data }) => hasAnyLimit(data.limits.rules));
  return isShown && <StatusButton />;
}

function StatusButton() {
  const translator = useTranslator();
  const palette = usePalette();
  const navigation = useStackNavigation();
  const wallet = useAppState((state) => state.data.wallet);
  const limits = useAppState((state) => state.data.limits);
  const parts = listStatusParts(translator, { wallet, limits }, useCurrentTime()).slice(0, 2);

  return (
    <PressableScale
      accessibilityHint={translator.getText('limits.status.hint')}
      onPress={() => navigation.navigate('Limits')}
      style={styles.line}
    >
      <Icon name={parts[0]?.icon ?? 'hourglass'} size={14} color={palette.secondaryText} />
      <AppText variant="footnote" color="secondaryText" style={styles.text}>
        {parts.map((part) => part.text).join(DETAIL_SEPARATOR)}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    // The touch target overlaps the card's spacing, so that the line looks no taller than its text.
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  text: { flex: 1 },
});
