import type { ScreenProps } from '../../navigation/routes';
import { ImportFlow } from './ImportFlow';

export function ImportScreen({ navigation }: ScreenProps<'Import'>) {
  return <ImportFlow onClose={navigation.goBack} />;
}
