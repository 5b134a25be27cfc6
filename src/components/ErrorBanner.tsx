import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslator } from '../i18n/useTranslator';
import { useServices } from '../services/ServicesContext';
import { useActions, useAppState } from '../store/StoreContext';
import { corners, floatingShadow, sizes, spacing } from '../theme/layout';
import { BAR_MAX_FONT_SCALE } from '../theme/typography';
import { InlineNotice } from './InlineNotice';

const ERROR_DISPLAY_MS = 6_000;

/** Floats below the top bar while data is unsaved, and briefly after an unexpected error. */
export function ErrorBanner() {
  const { getText } = useTranslator();
  const { clock } = useServices();
  const { dismissError } = useActions();
  const insets = useSafeAreaInsets();
  const hasUnsavedChanges = useAppState((state) => state.hasUnsavedChanges);
  const hasUnexpectedError = useAppState((state) => state.hasUnexpectedError);

  useEffect(() => {
    if (hasUnexpectedError) return clock.startTimer(dismissError, ERROR_DISPLAY_MS);
  }, [clock, dismissError, hasUnexpectedError]);

  if (!hasUnsavedChanges && !hasUnexpectedError) return null;
  return (
    <View style={[styles.banner, { top: insets.top + sizes.button }]}>
      <InlineNotice
        message={getText(hasUnsavedChanges ? 'errors.unsaved' : 'errors.actionFailed')}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...corners.listGroup,
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    boxShadow: floatingShadow,
    pointerEvents: 'none',
  },
});
