import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import type { DayNumber } from '../../domain/history/dayNumbers';
import type { PeriodKind } from '../../domain/history/periods';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslator } from '../../hooks/useTranslator';
import { sizes, spacing } from '../../theme/layout';
import { usePalette } from '../../theme/usePalette';

interface StepperProps {
  title: string;
  unit: PeriodKind | 'day';
  /** The days to which the buttons lead. Null disables a button. */
  earlierDay: DayNumber | null;
  laterDay: DayNumber | null;
  onStep: (day: DayNumber) => void;
}

/** The largest scale at which the longest name of a month fits beside the buttons. */
const MAX_FONT_SCALE = 2.2;

/** The title of a range of days, with buttons to the range before and after it. */
export function Stepper({ title, unit, earlierDay, laterDay, onStep }: StepperProps) {
  const { getText } = useTranslator();
  const palette = usePalette();
  useAnnouncement(title);

  function renderButton(icon: IconName, label: string, day: DayNumber | null) {
    return (
      <PressableScale
        aria-label={label}
        disabled={day === null}
        onPress={() => day !== null && onStep(day)}
        style={styles.button}
      >
        <Icon name={icon} size={20} color={day === null ? palette.separator : palette.tint} />
      </PressableScale>
    );
  }

  return (
    <View style={styles.row}>
      <AppText
        role="heading"
        variant="subheadStrong"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {renderButton('chevron-back', getText(`activity.earlier.${unit}`), earlierDay)}
      {renderButton('chevron-forward', getText(`activity.later.${unit}`), laterDay)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  title: { flex: 1 },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
