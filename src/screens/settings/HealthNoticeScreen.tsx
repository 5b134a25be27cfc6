import { AppText } from '../../components/AppText';
import { GroupedScreen } from '../../components/GroupedScreen';
import { HealthNotice } from '../../components/HealthNotice';
import { StarField } from '../../components/StarField';
import { useTranslator } from '../../i18n/useTranslator';
import { useAppState } from '../../store/StoreContext';
import { NightCard } from './NightCard';

export function HealthNoticeScreen() {
  const { getText, formatDate } = useTranslator();
  const acceptedAt = useAppState((state) => state.data.settings.disclaimerAcceptedAt);
  return (
    <GroupedScreen>
      <NightCard>
        <StarField />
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
