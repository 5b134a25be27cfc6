import { GroupedScreen } from '../../components/GroupedScreen';
import { InlineNotice } from '../../components/InlineNotice';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import type { SettingName } from '../../domain/limits/limits';
import { findPendingChange, getChangeKey } from '../../domain/limits/pendingChanges';
import { useTranslator } from '../../hooks/useTranslator';
import { formatSetting } from '../../i18n/limitTexts';
import { useStackNavigation } from '../../navigation/routes';
import { useAppState } from '../../store/StoreContext';
import { PendingChangeRows } from './PendingChangeRows';
import { QuietHoursSection } from './QuietHoursSection';
import { SETTING_ICONS } from './settingIcons';
import { StatusHero } from './StatusHero';

export function LimitsScreen() {
  const { getText } = useTranslator();
  const pendingChanges = useAppState((state) => state.data.limits.pendingChanges);
  const isShieldOutdated = useAppState((state) => state.hasLockError || state.hasJournalError);

  return (
    <GroupedScreen>
      {isShieldOutdated ? (
        <InlineNotice message={getText('limits.shieldOutdated')} />
      ) : (
        <StatusHero />
      )}
      <ListSection footer={getText('limits.spendingFooter')}>
        <SettingRow name="dailyLimitMinutes" />
        <SettingRow name="pauseSeconds" />
      </ListSection>
      <QuietHoursSection />
      <ListSection
        header={getText('limits.changesHeader')}
        footer={getText('limits.changesFooter')}
      >
        <SettingRow name="waitHours" />
        {pendingChanges.map((pendingChange) => (
          <PendingChangeRows
            key={getChangeKey(pendingChange.change)}
            pendingChange={pendingChange}
          />
        ))}
      </ListSection>
    </GroupedScreen>
  );
}

function SettingRow({ name }: { name: SettingName }) {
  const translator = useTranslator();
  const navigation = useStackNavigation();
  const value = useAppState((state) => state.data.limits.rules[name]);
  const pendingChange = useAppState((state) => findPendingChange(state.data.limits, name));
  return (
    <ListRow
      icon={SETTING_ICONS[name]}
      title={translator.getText(`limits.settings.${name}.title`)}
      subtitle={pendingChange && translator.getText('limits.pending.exists')}
      value={formatSetting(translator, name, value)}
      hasChevron
      onPress={() => navigation.navigate('LimitSetting', { name })}
    />
  );
}
