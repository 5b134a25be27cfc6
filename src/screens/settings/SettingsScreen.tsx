import { AppText } from '../../components/AppText';
import { GroupedScreen } from '../../components/GroupedScreen';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { useTranslator } from '../../hooks/useTranslator';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useActions, useAppState } from '../../store/StoreContext';
import { LockSection } from './LockSection';
import { ProCard } from './ProCard';
import { ReminderSection } from './ReminderSection';
import { SwitchRow } from './SwitchRow';
import { TransferSection } from './TransferSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { getText } = useTranslator();
  const { operatingSystem } = useServices();
  const { setSpokenCuesEnabled } = useActions();
  const { language, spokenCuesEnabled } = useAppState((state) => state.data.settings);

  return (
    <GroupedScreen>
      <ProCard />
      <LockSection />
      <ReminderSection />
      <ListSection header={getText('settings.general')}>
        <ListRow
          icon={{ name: 'language', color: 'blue' }}
          title={getText('titles.language')}
          value={getText(`languageSettings.options.${language}`)}
          hasChevron
          onPress={() => navigation.navigate('Language')}
        />
        <SwitchRow
          icon={{ name: 'volume-high', color: 'pink' }}
          title={getText('settings.spokenCues')}
          isChecked={spokenCuesEnabled}
          onChange={setSpokenCuesEnabled}
        />
      </ListSection>
      <TransferSection />
      <ListSection>
        <ListRow
          icon={{ name: 'sparkles', color: 'amber' }}
          title={getText('titles.earningGuide')}
          hasChevron
          onPress={() => navigation.navigate('EarningGuide')}
        />
        <ListRow
          icon={{ name: 'heart', color: 'red' }}
          title={getText('titles.healthNotice')}
          hasChevron
          onPress={() => navigation.navigate('HealthNotice')}
        />
        <ListRow
          icon={{ name: 'shield-checkmark', color: 'green' }}
          title={getText('titles.privacy')}
          hasChevron
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListSection>
      <AppText variant="footnote" color="secondaryText" isCentered>
        {getText('settings.version', { version: operatingSystem.appVersion })}
      </AppText>
    </GroupedScreen>
  );
}
