import { minutesInHour } from 'date-fns/constants';
import { useState } from 'react';

import { GroupedScreen } from '../../components/GroupedScreen';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import type { QuietRange } from '../../domain/limits/limits';
import { requiresWait } from '../../domain/limits/ruleChanges';
import { useTranslator } from '../../hooks/useTranslator';
import { formatSetting } from '../../i18n/limitTexts';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useAppState } from '../../store/StoreContext';
import { createReferenceTime, WEEKDAYS } from './quietRangeTexts';
import { SaveControls } from './SaveControls';
import { useRuleChange } from './useRuleChange';
import { WeekdayPicker } from './WeekdayPicker';

const DEFAULT_RANGE = {
  startMinute: 23 * minutesInHour,
  endMinute: 7 * minutesInHour,
  weekdays: WEEKDAYS,
};

export function QuietRangeScreen({ route }: ScreenProps<'QuietRange'>) {
  const savedRange = route.params.range;
  const { getText, localeTag } = useTranslator();
  const { operatingSystem, TimePicker } = useServices();
  const request = useRuleChange();
  const [range, setRange] = useState(
    () => savedRange ?? { id: operatingSystem.createId(), ...DEFAULT_RANGE },
  );

  function editRange(changes: Partial<QuietRange>): void {
    request.clearError();
    setRange({ ...range, ...changes });
  }

  function renderTimeRow(field: 'startMinute' | 'endMinute') {
    const label = getText(`limits.quietHours.${field}`);
    const endsNextDay = field === 'endMinute' && range.endMinute < range.startMinute;
    const picker = (
      <TimePicker
        value={createReferenceTime(range[field])}
        localeTag={localeTag}
        label={label}
        onChange={(time) =>
          editRange({ [field]: time.getHours() * minutesInHour + time.getMinutes() })
        }
      />
    );
    return (
      <ListRow
        icon={
          field === 'startMinute'
            ? { name: 'moon', color: 'violet' }
            : { name: 'sunny', color: 'blue' }
        }
        title={label}
        subtitle={endsNextDay ? getText('limits.quietHours.nextDay') : undefined}
        control={picker}
      />
    );
  }

  return (
    <GroupedScreen>
      <ListSection footer={getText('limits.quietHours.footer')}>
        {renderTimeRow('startMinute')}
        {renderTimeRow('endMinute')}
      </ListSection>
      <WeekdayPicker weekdays={range.weekdays} onChange={(weekdays) => editRange({ weekdays })} />
      <SaveControls
        change={{ kind: 'setQuietRange', range }}
        isChanged={JSON.stringify(range) !== JSON.stringify(savedRange)}
        request={request}
      />
      {savedRange && (
        <RemoveRow
          range={savedRange}
          onPress={() => request.submitChange({ kind: 'removeQuietRange', range: savedRange })}
        />
      )}
    </GroupedScreen>
  );
}

function RemoveRow({ range, onPress }: { range: QuietRange; onPress: () => void }) {
  const translator = useTranslator();
  const rules = useAppState((state) => state.data.limits.rules);
  const waitNote = translator.getText('limits.editor.looserNote', {
    duration: formatSetting(translator, 'waitHours', rules.waitHours),
  });
  return (
    <ListSection
      footer={requiresWait(rules, { kind: 'removeQuietRange', range }) ? waitNote : undefined}
    >
      <ListRow
        title={translator.getText('limits.quietHours.remove')}
        titleColor="danger"
        onPress={onPress}
      />
    </ListSection>
  );
}
