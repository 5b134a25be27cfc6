import { View } from 'react-native';

import { CurrentCreature } from '../../components/CurrentCreature';
import { FeatureList } from '../../components/FeatureList';
import { GroupedScreen } from '../../components/GroupedScreen';
import { ListHeader } from '../../components/ListSection';
import { FORM_THRESHOLDS } from '../../domain/creature/creature';
import { MAX_ITEMS_PER_KIND } from '../../domain/lock/selection';
import { CREATURE_FORMS } from '../../domain/records';
import { useTranslator } from '../../hooks/useTranslator';
import { EarningRates } from './EarningRates';
import { PageHeader } from './PageHeader';

const SECTIONS = [
  {
    name: 'rules',
    topics: [
      { key: 'partialReps', icon: { name: 'contrast', color: 'coral' } },
      { key: 'claiming', icon: { name: 'footsteps', color: 'green' } },
      { key: 'spending', icon: { name: 'lock-open', color: 'violet' } },
      { key: 'light', icon: { name: 'sparkles', color: 'amber' } },
    ],
  },
  {
    name: 'limits',
    topics: [
      { key: 'switching', icon: { name: 'swap-horizontal', color: 'blue' } },
      { key: 'windowLength', icon: { name: 'hourglass', color: 'amber' } },
      { key: 'itemLimit', icon: { name: 'apps', color: 'violet' } },
      { key: 'stepHistory', icon: { name: 'calendar', color: 'green' } },
      { key: 'authorization', icon: { name: 'settings', color: 'gray' } },
    ],
  },
] as const;

/** The values of the placeholders in the topics' texts. */
const TOPIC_PARAMETERS = {
  formCount: CREATURE_FORMS.length,
  hatchLight: FORM_THRESHOLDS[2],
  itemLimit: MAX_ITEMS_PER_KIND,
};

export function EarningGuideScreen() {
  const { getText } = useTranslator();
  return (
    <GroupedScreen>
      <PageHeader
        illustration={<CurrentCreature size={132} expression="happy" />}
        title={getText('earningGuide.title')}
        message={getText('earningGuide.message')}
      />
      <EarningRates />
      {SECTIONS.map(({ name, topics }) => (
        <View key={name}>
          <ListHeader title={getText(`earningGuide.sections.${name}`)} />
          <FeatureList
            features={topics.map(({ key, icon }) => ({
              icon,
              title: getText(`earningGuide.topics.${key}.title`, TOPIC_PARAMETERS),
              detail: getText(`earningGuide.topics.${key}.detail`, TOPIC_PARAMETERS),
            }))}
          />
        </View>
      ))}
    </GroupedScreen>
  );
}
