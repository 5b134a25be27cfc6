import { useTranslator } from '../hooks/useTranslator';
import { useStackNavigation } from '../navigation/routes';
import { PillButton } from './PillButton';

export function NameCreatureButton() {
  const { getText } = useTranslator();
  const navigation = useStackNavigation();
  return (
    <PillButton
      title={getText('naming.title')}
      icon="pencil"
      variant="secondary"
      isCompact
      onPress={() => navigation.navigate('CreatureName')}
    />
  );
}
