import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAsyncHandler } from '../hooks/useAsyncHandler';
import { useTranslator } from '../hooks/useTranslator';
import { useServices } from '../services/ServicesContext';
import type { AppState } from '../store/appState';
import { useActions, useAppState } from '../store/StoreContext';
import { fixedColors, nightPalette } from '../theme/colors';
import { spacing } from '../theme/layout';
import { BAR_MAX_FONT_SCALE } from '../theme/typography';
import { PaletteContext, usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

type BannerKind = 'unsaved' | 'actionFailed' | 'refunded' | 'repaired' | 'timeZone';

interface BannerLayoutProps {
  isEnabled: boolean;
  children: ReactNode;
}

const DISPLAY_DURATION_MS = 6_000;

function selectBannerKind(state: AppState): BannerKind | null {
  if (state.hasSaveError) return 'unsaved';
  if (state.hasUnexpectedError) return 'actionFailed';
  if (state.refundedMinutes !== null) return 'refunded';
  if (state.data.hasRepairNotice) return 'repaired';
  return state.isTimeZoneOutdated ? 'timeZone' : null;
}

/** Shows app-wide notices in a bar below the screen's content, so that the bar covers nothing. */
export function BannerLayout({ isEnabled, children }: BannerLayoutProps) {
  const insets = useSafeAreaInsets();
  const kind = useAppState((state) => (isEnabled ? selectBannerKind(state) : null));
  const contentInsets = useMemo(() => (kind ? { ...insets, bottom: 0 } : insets), [insets, kind]);
  return (
    <>
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      <PaletteContext value={nightPalette}>{kind && <Banner kind={kind} />}</PaletteContext>
    </>
  );
}

function Banner({ kind }: { kind: BannerKind }) {
  const { getText } = useTranslator();
  const { clock } = useServices();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { dismissError, dismissRefundNotice, dismissRepairNotice } = useActions();
  const [closeRepairNotice] = useAsyncHandler(dismissRepairNotice);
  const hasUnexpectedError = useAppState((state) => state.hasUnexpectedError);
  const refundedMinutes = useAppState((state) => state.refundedMinutes);
  const isRefund = kind === 'refunded';
  const message = isRefund
    ? getText(refundedMinutes ? 'refundNotice.returned' : 'refundNotice.none', {
        count: refundedMinutes ?? 0,
      })
    : getText(`errors.${kind}`);
  useAnnouncement(message);

  useEffect(() => {
    if (hasUnexpectedError) return clock.startTimer(dismissError, DISPLAY_DURATION_MS);
  }, [clock, dismissError, hasUnexpectedError]);

  useEffect(() => {
    if (isRefund) return clock.startTimer(dismissRefundNotice, DISPLAY_DURATION_MS);
  }, [clock, dismissRefundNotice, isRefund]);

  const barStyle = {
    backgroundColor: fixedColors.ink,
    borderTopColor: palette.separator,
    paddingBottom: Math.max(insets.bottom, spacing.md),
  };
  return (
    <View style={[styles.bar, barStyle]}>
      {isRefund ? (
        <Icon name="arrow-undo-circle" size={24} color={palette.steps} />
      ) : (
        <Icon name="alert-circle" size={24} color={palette.danger} />
      )}
      <View accessible role={isRefund ? 'status' : 'alert'} style={styles.message}>
        <AppText variant="subhead" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {message}
        </AppText>
      </View>
      {kind === 'repaired' && (
        <IconButton icon="close" label={getText('common.close')} onPress={closeRepairNotice} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  message: { flex: 1 },
});
