import { useTranslator } from '../hooks/useTranslator';
import { sizes } from '../theme/layout';
import { FeatureList } from './FeatureList';
import { HeroMessage } from './HeroMessage';
import { IconTile } from './IconTile';

const TOPICS = [
  { key: 'pain', icon: { name: 'hand-left', color: 'coral' } },
  { key: 'medical', icon: { name: 'medkit', color: 'violet' } },
  { key: 'space', icon: { name: 'expand', color: 'green' } },
] as const;

/** The health disclaimer, shown in onboarding, before the first workout and in Settings. */
export function HealthNotice() {
  const { getText } = useTranslator();
  const features = TOPICS.map(({ key, icon }) => ({
    icon,
    title: getText(`healthNotice.${key}.title`),
    detail: getText(`healthNotice.${key}.detail`),
  }));
  return (
    <>
      <HeroMessage
        illustration={<IconTile name="heart" color="pink" size={sizes.heroIconTile} />}
        title={getText('healthNotice.title')}
      />
      <FeatureList features={features} />
    </>
  );
}
