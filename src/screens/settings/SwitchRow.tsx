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

const SWITCH_BAR_WIDTH = 51;
const SWITCH_BAR_HEIGHT = 31;
const SWITCH_CIRCLE_DIAMETER = 27;
/** Distance in points from the center of the bar to the center of the circle. */
const SWITCH_CIRCLE_OFFSET = (SWITCH_BAR_WIDTH - SWITCH_BAR_HEIGHT) / 2;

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
            barHeight={SWITCH_BAR_HEIGHT}
            circleSize={SWITCH_CIRCLE_DIAMETER}
            circleBorderWidth={0}
            switchWidthMultiplier={SWITCH_BAR_WIDTH / SWITCH_CIRCLE_DIAMETER}
            // Despite their names, these two props are divisors of `circleSize`.
            switchLeftPx={SWITCH_CIRCLE_DIAMETER / SWITCH_CIRCLE_OFFSET}
            switchRightPx={SWITCH_CIRCLE_DIAMETER / SWITCH_CIRCLE_OFFSET}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  switch: { pointerEvents: 'none' },
});
