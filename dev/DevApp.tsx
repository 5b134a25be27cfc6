import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { App } from '../App';
import { spacing } from '../src/theme/layout';
import { fontNames } from '../src/theme/typography';
import { usePalette } from '../src/theme/usePalette';
import { ControlPanel } from './panel/ControlPanel';
import { AlertDialog } from './phone/AlertDialog';
import { FileDialogs } from './phone/FileDialogs';
import { PhoneFrame } from './phone/PhoneFrame';
import { SampleApp } from './phone/SampleApp';
import { SystemPicker } from './phone/SystemPicker';
import { simulator } from './simulator';
import { FakeDynamicType } from './views/FakeDynamicType';

/** The phone build embeds these fonts. */
const FONTS = {
  ...Ionicons.font,
  [fontNames.regular]: require('../assets/fonts/Inter-Regular.ttf'),
  [fontNames.semibold]: require('../assets/fonts/Inter-SemiBold.ttf'),
  [fontNames.displayRegular]: require('../assets/fonts/InterDisplay-Regular.ttf'),
  [fontNames.displayBold]: require('../assets/fonts/InterDisplay-Bold.ttf'),
};

export function DevApp() {
  const palette = usePalette();
  const [areFontsLoaded] = useFonts(FONTS);
  const { appProcess, foregroundItem, phoneModelName, fontScale } = useStore(simulator.state);
  if (!areFontsLoaded || !appProcess) return null;

  const { id, device, services, store, isRunning } = appProcess;
  return (
    <ScrollView style={{ backgroundColor: palette.fill }} contentContainerStyle={styles.page}>
      <PhoneFrame key={id} modelName={phoneModelName}>
        <View aria-hidden={foregroundItem !== null} style={styles.app}>
          <FakeDynamicType fontScale={fontScale}>
            {isRunning && <App services={services} store={store} />}
          </FakeDynamicType>
        </View>
        <SystemPicker screenTime={device.screenTime} />
        <FileDialogs files={device.files} />
        <AlertDialog alerts={device.alerts} />
        {foregroundItem && <SampleApp item={foregroundItem} screenTime={device.screenTime} />}
      </PhoneFrame>
      <ControlPanel device={device} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'flex-start',
    gap: spacing.xxl,
    paddingVertical: spacing.xl,
  },
  app: { flex: 1 },
});
