import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import type { Tier } from '../../domain/records';
import { useTranslator } from '../../hooks/useTranslator';

interface ItemKindGuideProps {
  tier: Tier;
}

const KIND_ROWS = [
  { kind: 'app', icon: { name: 'phone-portrait', color: 'coral' } },
  { kind: 'group', icon: { name: 'apps', color: 'violet' } },
  { kind: 'website', icon: { name: 'globe-outline', color: 'blue' } },
] as const;

export function ItemKindGuide({ tier }: ItemKindGuideProps) {
  const { getText } = useTranslator();
  return (
    <ListSection
      header={getText('appPicker.kinds.header')}
      footer={getText(`appPicker.tierNotes.${tier}`)}
    >
      {KIND_ROWS.map(({ kind, icon }) => (
        <ListRow
          key={kind}
          icon={icon}
          title={getText(`appPicker.kinds.${kind}.name`)}
          subtitle={getText(`appPicker.kinds.${kind}.detail`)}
        />
      ))}
    </ListSection>
  );
}
