import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { MAX_QUIET_RANGE_COUNT, type QuietRange } from '../../domain/limits/limits';
import { findPendingChange, getChangeKey } from '../../domain/limits/pendingChanges';
import { useTranslator } from '../../hooks/useTranslator';
import { DETAIL_SEPARATOR } from '../../i18n/limitTexts';
import { useStackNavigation } from '../../navigation/routes';
import { useAppState } from '../../store/StoreContext';
import { formatRangeTimes, formatWeekdays } from './quietRangeTexts';

const DAYTIME_START_MINUTE = 5 * 60;
const DAYTIME_END_MINUTE = 18 * 60;

function getRangeIcon({ startMinute }: QuietRange) {
  return startMinute >= DAYTIME_START_MINUTE && startMinute < DAYTIME_END_MINUTE
    ? ({ name: 'sunny', color: 'blue' } as const)
    : ({ name: 'moon', color: 'violet' } as const);
}

export function QuietHoursSection() {
  const translator = useTranslator();
  const { getText } = translator;
  const navigation = useStackNavigation();
  const limits = useAppState((state) => state.data.limits);
  const ranges = limits.rules.quietRanges;

  function describeRange(range: QuietRange): string {
    const weekdays = formatWeekdays(translator, range);
    if (!findPendingChange(limits, getChangeKey({ kind: 'setQuietRange', range }))) return weekdays;
    return [weekdays, getText('limits.pending.exists')].join(DETAIL_SEPARATOR);
  }

  return (
    <ListSection header={getText('limits.blocks.quietHours')}>
      {ranges.map((range) => (
        <ListRow
          key={range.id}
          icon={getRangeIcon(range)}
          title={formatRangeTimes(translator, range)}
          subtitle={describeRange(range)}
          hasChevron
          onPress={() => navigation.navigate('QuietRange', { range })}
        />
      ))}
      {ranges.length < MAX_QUIET_RANGE_COUNT && (
        <ListRow
          icon={{ name: 'add', color: 'gray' }}
          title={getText('limits.quietHours.add')}
          titleColor="tint"
          onPress={() => navigation.navigate('QuietRange', {})}
        />
      )}
    </ListSection>
  );
}
