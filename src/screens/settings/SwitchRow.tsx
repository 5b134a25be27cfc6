import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-switch';

import type { IconTileProps } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useServices } from '../../services/ServicesContext';
import { fixedColors } from '../../theme/colors';

interface SwitchRowProps {
  icon: IconTileProps;
  title: string;
  subtitle?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => Promise<void>;
}

const TRACK_WIDTH = 51;
const TRACK_HEIGHT = 31;
const THUMB_SIZE = 27;
/** Distance in points from the center of the track to the center of the thumb. */
const THUMB_OFFSET = (TRACK_WIDTH - TRACK_HEIGHT) / 2;

/** The whole row is the control, because the library's switch has no role and a small target. */
export function SwitchRow({ isChecked, onChange, ...rowProps }: SwitchRowProps) {
  const { haptics } = useServices();
  const [toggleSwitch] = useAsyncHandler(() => {
    haptics.playHaptic('selection');
    return onChange(!isChecked);
  });
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isChecked}
      onPress={toggleSwitch}
      control={
        <View aria-hidden style={styles.switch}>
          <Switch
            value={isChecked}
            renderActiveText={false}
            renderInActiveText={false}
            backgroundActive={fixedColors.switchOn}
            backgroundInactive={fixedColors.switchOff}
            barHeight={TRACK_HEIGHT}
            circleSize={THUMB_SIZE}
            circleBorderWidth={0}
            switchWidthMultiplier={TRACK_WIDTH / THUMB_SIZE}
            // Despite their names, these two props are divisors of `circleSize`.
            switchLeftPx={THUMB_SIZE / THUMB_OFFSET}
            switchRightPx={THUMB_SIZE / THUMB_OFFSET}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  switch: { pointerEvents: 'none' },
});
