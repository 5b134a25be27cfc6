import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { HeroMessage } from '../../src/components/HeroMessage';
import { usePalette } from '../../src/theme/usePalette';
import type { SampleItem } from '../sampleItems';
import type { SimulatedScreenTime } from '../screenTime/simulatedScreenTime';
import { SampleItemIcon } from '../views/SampleItemIcon';
import { ShieldPreview } from './ShieldPreview';

interface SampleAppProps {
  item: SampleItem;
  screenTime: SimulatedScreenTime;
}

/** A made-up app, or the Shield while that app is locked. */
export function SampleApp({ item, screenTime }: SampleAppProps) {
  const palette = usePalette();
  const isShielded = useStore(screenTime.store, () => screenTime.isShielded(item.id));
  if (isShielded) return <ShieldPreview screenTime={screenTime} />;
  return (
    <View style={[StyleSheet.absoluteFill, styles.app, { backgroundColor: palette.card }]}>
      <HeroMessage
        illustration={<SampleItemIcon item={item} size={96} />}
        title={`${item.name} is open`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  app: { justifyContent: 'center' },
});
