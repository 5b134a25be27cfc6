import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { GroupedScreen } from '../../components/GroupedScreen';
import { HealthNotice } from '../../components/HealthNotice';
import { NightCard } from '../../components/NightCard';
import { useTranslator } from '../../hooks/useTranslator';
import { useAppState } from '../../store/StoreContext';
import { spacing } from '../../theme/layout';

export function HealthNoticeScreen() {
  const { getText, formatDate } = useTranslator();
  const acceptedAt = useAppState((state) => state.data.settings.disclaimerAcceptedAt);
  return (
    <GroupedScreen>
      <NightCard style={styles.card}>
        <HealthNotice />
      </NightCard>
      {acceptedAt && (
        <AppText variant="footnote" color="secondaryText" isCentered>
          {getText('settings.noticeAccepted', {
            date: formatDate(new Date(acceptedAt), { dateStyle: 'long' }),
          })}
        </AppText>
      )}
    </GroupedScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl, paddingTop: spacing.xl },
});
