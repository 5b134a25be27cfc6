import { FeatureList } from '../../components/FeatureList';
import { GroupedScreen } from '../../components/GroupedScreen';
import { IconTile } from '../../components/IconTile';
import { useTranslator } from '../../hooks/useTranslator';
import { sizes } from '../../theme/layout';
import { PageHeader } from './PageHeader';

const TOPICS = [
  { key: 'camera', icon: { name: 'videocam', color: 'coral' } },
  { key: 'apps', icon: { name: 'eye-off', color: 'violet' } },
  { key: 'records', icon: { name: 'phone-portrait', color: 'green' } },
  { key: 'backup', icon: { name: 'cloud-offline', color: 'blue' } },
  { key: 'export', icon: { name: 'share-outline', color: 'pink' } },
  { key: 'network', icon: { name: 'card', color: 'amber' } },
] as const;

export function PrivacyScreen() {
  const { getText } = useTranslator();
  const features = TOPICS.map(({ key, icon }) => ({
    icon,
    title: getText(`privacy.topics.${key}.title`),
    detail: getText(`privacy.topics.${key}.detail`),
  }));
  return (
    <GroupedScreen>
      <PageHeader
        illustration={<IconTile name="shield-checkmark" color="green" size={sizes.heroIconTile} />}
        title={getText('privacy.title')}
        message={getText('privacy.message')}
      />
      <FeatureList features={features} />
    </GroupedScreen>
  );
}
