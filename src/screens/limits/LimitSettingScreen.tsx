import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { GroupedScreen } from '../../components/GroupedScreen';
import { IconTile } from '../../components/IconTile';
import { OptionTile } from '../../components/OptionTile';
import { getNextDayStart } from '../../domain/limits/dayUsage';
import { SETTING_CHANGES } from '../../domain/limits/limits';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTranslator } from '../../hooks/useTranslator';
import { formatSetting } from '../../i18n/limitTexts';
import type { ScreenProps } from '../../navigation/routes';
import { useAppState } from '../../store/StoreContext';
import { spacing } from '../../theme/layout';
import { PageHeader } from '../settings/PageHeader';
import { createReferenceTime } from './quietRangeTexts';
import { SaveControls } from './SaveControls';
import { SETTING_ICONS } from './settingIcons';
import { useRuleChange } from './useRuleChange';

const HEADER_TILE_SIZE = 56;

/** Edits the daily limit, the pause or the wait. A tap only selects, since undoing it may wait. */
export function LimitSettingScreen({ route }: ScreenProps<'LimitSetting'>) {
  const { name } = route.params;
  const translator = useTranslator();
  const { getText, formatTime } = translator;
  const isLargeText = useIsLargeText();
  const request = useRuleChange();
  const savedValue = useAppState((state) => state.data.limits.rules[name]);
  const options = SETTING_CHANGES[name];
  const [change, setChange] = useState(
    options.find(({ value }) => value === savedValue) ?? options[0],
  );

  return (
    <GroupedScreen>
      <PageHeader
        illustration={<IconTile {...SETTING_ICONS[name]} size={HEADER_TILE_SIZE} />}
        title={getText(`limits.settings.${name}.headline`)}
        message={getText(`limits.settings.${name}.message`, {
          time: formatTime(getNextDayStart(createReferenceTime(0))),
        })}
      />
      <View role="radiogroup" style={[styles.options, !isLargeText && styles.grid]}>
        {options.map((option) => {
          const title = formatSetting(translator, name, option.value);
          return (
            <OptionTile
              key={title}
              role="radio"
              label={title}
              isSelected={option === change}
              onPress={() => setChange(option)}
              style={!isLargeText && styles.cell}
            >
              <AppText variant="headline" isCentered>
                {title}
              </AppText>
            </OptionTile>
          );
        })}
      </View>
      <SaveControls change={change} isChanged={change.value !== savedValue} request={request} />
    </GroupedScreen>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexBasis: '30%', flexGrow: 1 },
});
