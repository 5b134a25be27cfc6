import { GroupedScreen } from '../../components/GroupedScreen';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { LANGUAGES, type LanguageSetting } from '../../domain/records';
import { resolveLocale } from '../../domain/settings/language';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useTranslator } from '../../hooks/useTranslator';
import { useActions, useAppState } from '../../store/StoreContext';
import { sizes } from '../../theme/layout';
import { usePalette } from '../../theme/usePalette';
import { PageHeader } from './PageHeader';

const LANGUAGE_SETTINGS: LanguageSetting[] = ['system', ...LANGUAGES];

export function LanguageScreen() {
  const { getText } = useTranslator();
  const palette = usePalette();
  const [setLanguage] = useAsyncHandler(useActions().setLanguage);
  const currentSetting = useAppState((state) => state.data.settings.language);
  const systemLanguage = useAppState(
    (state) => resolveLocale('system', state.deviceLocale.languageTags).language,
  );
  const systemDetail = getText(`languageSettings.systemDetails.${systemLanguage}`);

  return (
    <GroupedScreen>
      <PageHeader
        illustration={<IconTile name="language" color="blue" size={sizes.heroIconTile} />}
        title={getText('languageSettings.title')}
        message={getText('languageSettings.message')}
      />
      <ListSection footer={getText('languageSettings.footer')}>
        {LANGUAGE_SETTINGS.map((setting) => (
          <ListRow
            key={setting}
            role="radio"
            aria-checked={setting === currentSetting}
            title={getText(`languageSettings.options.${setting}`)}
            subtitle={setting === 'system' ? systemDetail : undefined}
            accessory={
              setting === currentSetting && <Icon name="checkmark" size={22} color={palette.tint} />
            }
            onPress={() => setLanguage(setting)}
          />
        ))}
      </ListSection>
    </GroupedScreen>
  );
}
