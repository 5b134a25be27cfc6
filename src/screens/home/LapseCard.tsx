import { PillButton } from '../../components/PillButton';
import { useTranslator } from '../../hooks/useTranslator';
import { useStackNavigation } from '../../navigation/routes';
import { usePalette } from '../../theme/usePalette';
import { StatusCard } from './StatusCard';

export function LapseCard() {
  const { getText } = useTranslator();
  const palette = usePalette();
  const navigation = useStackNavigation();
  return (
    <StatusCard
      ring={{ icon: 'apps', color: palette.tint, fraction: 0 }}
      title={getText('home.lapse.title')}
      detail={getText('home.lapse.detail')}
      button={
        <PillButton
          title={getText('home.lapse.action')}
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('AppPicker')}
        />
      }
    />
  );
}
