import { StyleSheet, View, type ViewStyle } from 'react-native';

import { GuardedPressable } from '../../../components/GuardedPressable';
import { Icon } from '../../../components/Icon';
import { EARNING_KINDS, type RangeTotals } from '../../../domain/history/periodReport';
import type { Period } from '../../../domain/history/periods';
import { useTranslator } from '../../../hooks/useTranslator';
import { fixedColors } from '../../../theme/colors';
import { corners } from '../../../theme/layout';
import { usePalette } from '../../../theme/usePalette';
import { describeTotals, formatBarValue, getAxisLabel, getBarTitle } from '../activityTexts';
import { ChartLabel } from './ChartLabel';
import { SERIES_STYLES, type SeriesName } from './series';

interface BarColumnProps {
  bar: RangeTotals;
  period: Period;
  pointsPerMinute: number;
  /** The distance from the column's top to the line between earned and open minutes. */
  baselineY: number;
  timeState: 'past' | 'current' | 'future';
  selectionState: 'none' | 'selected' | 'unselected';
  onPress: () => void;
}

const BAR_STYLES = {
  week: { inset: 5, radius: 6, iconSize: 12, fontSize: 13 },
  month: { inset: 1.5, radius: 3, iconSize: null, fontSize: 13 },
  year: { inset: 3, radius: 5, iconSize: 11, fontSize: 11 },
};
const SEGMENT_GAP = 1.5;
const MIN_SEGMENT_HEIGHT = 2;
const MIN_ICON_SEGMENT_HEIGHT = 16;
/** Wider than a column, so that a label stays on one line. */
const LABEL_WIDTH = 40;

/** Earned minutes stack up from the baseline, and open minutes hang below it. */
export function BarColumn({
  bar,
  period,
  pointsPerMinute,
  baselineY,
  timeState,
  selectionState,
  onPress,
}: BarColumnProps) {
  const translator = useTranslator();
  const palette = usePalette();
  const { inset, radius, iconSize, fontSize } = BAR_STYLES[period.kind];
  const isSelected = selectionState === 'selected';
  const earnedKinds = EARNING_KINDS.filter((kind) => bar.minutes[kind] > 0).reverse();
  const axisLabel = getAxisLabel(translator, period, bar);

  function renderSegment(name: SeriesName, edgeStyle: ViewStyle | false) {
    const { icon, color } = SERIES_STYLES[name];
    const height = Math.max(MIN_SEGMENT_HEIGHT, bar.minutes[name] * pointsPerMinute - SEGMENT_GAP);
    const iconColor = name === 'open' ? fixedColors.onAmber : palette.card;
    return (
      <View
        key={name}
        style={[
          styles.segment,
          { height, marginHorizontal: inset, backgroundColor: palette[color] },
          edgeStyle,
          selectionState === 'unselected' && styles.unselected,
        ]}
      >
        {iconSize && height >= MIN_ICON_SEGMENT_HEIGHT && (
          <Icon name={icon} size={iconSize} color={iconColor} />
        )}
      </View>
    );
  }

  function renderValue(minutes: number) {
    const text = formatBarValue(translator, period.kind, minutes);
    return (
      text && <ChartLabel text={text} isStrong={isSelected} style={[styles.label, { fontSize }]} />
    );
  }

  return (
    <GuardedPressable
      role="button"
      aria-label={describeTotals(translator, getBarTitle(translator, period.kind, bar), bar)}
      aria-selected={isSelected}
      aria-hidden={timeState === 'future'}
      disabled={timeState === 'future'}
      onPress={onPress}
      style={({ pressed }) => [
        styles.column,
        (pressed || isSelected) && { backgroundColor: palette.fill },
      ]}
    >
      <View style={[styles.earned, { height: baselineY }]}>
        {renderValue(bar.earnedMinutes)}
        {earnedKinds.map((kind, index) =>
          renderSegment(
            kind,
            index === 0 && { borderTopLeftRadius: radius, borderTopRightRadius: radius },
          ),
        )}
      </View>
      {bar.minutes.open > 0 &&
        renderSegment('open', { borderBottomLeftRadius: radius, borderBottomRightRadius: radius })}
      {renderValue(bar.minutes.open)}
      {axisLabel && (
        <ChartLabel
          text={axisLabel}
          isStrong={timeState === 'current'}
          style={[styles.label, styles.axisLabel]}
        />
      )}
    </GuardedPressable>
  );
}

const styles = StyleSheet.create({
  column: { ...corners.iconTile, flex: 1, minWidth: 0 },
  earned: { justifyContent: 'flex-end', paddingBottom: SEGMENT_GAP },
  segment: { marginTop: SEGMENT_GAP, alignItems: 'center', justifyContent: 'center' },
  unselected: { opacity: 0.45 },
  label: { width: LABEL_WIDTH, alignSelf: 'center', textAlign: 'center' },
  axisLabel: { marginTop: 'auto' },
});
