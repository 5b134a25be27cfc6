import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslator } from '../../hooks/useTranslator';
import { spacing } from '../../theme/layout';
import { usePalette } from '../../theme/usePalette';

interface PlanLoadFailureProps {
  isOnline: boolean;
}

export function PlanLoadFailure({ isOnline }: PlanLoadFailureProps) {
  const { getText } = useTranslator();
  const palette = usePalette();
  const title = getText('paidTier.loadFailure.title');
  // Offline, an announcement here would interrupt the one of the offline note.
  useAnnouncement(isOnline ? title : null);
  return (
    <Card accessible style={styles.card}>
      <Icon name="cloud-offline" size={36} color={palette.highlight} />
      <AppText variant="headline" isCentered>
        {title}
      </AppText>
      <AppText variant="subhead" color="secondaryText" isCentered>
        {getText(isOnline ? 'paidTier.loadFailure.online' : 'paidTier.loadFailure.offline')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xl },
});
