import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CurrentCreature } from '../../components/CurrentCreature';
import { HeroMessage } from '../../components/HeroMessage';
import { Icon } from '../../components/Icon';
import { NightScreen } from '../../components/NightScreen';
import { PillButton } from '../../components/PillButton';
import { TopBar } from '../../components/TopBar';
import {
  getNextExceptionTime,
  isExceptionAvailable,
  MAX_EXCEPTION_MINUTES,
  type SpendBlock,
  type SpendState,
} from '../../domain/limits/spendBlock';
import { getOpenWindow } from '../../domain/wallet/wallet';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslator } from '../../hooks/useTranslator';
import { formatDayAndTime, formatUpcomingTime } from '../../i18n/timeTexts';
import { useStackNavigation } from '../../navigation/routes';
import { nightPalette } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { KeepButton } from './KeepButton';
import { useSceneSize } from './useSceneSize';

interface SpendRefusalProps {
  block: SpendBlock;
  state: SpendState;
  now: Date;
  onException: () => void;
}

const CREATURE_SIZE_RATIO = 0.8;
const BLOCK_ICONS = { quietHours: 'moon', dailyLimit: 'hourglass' } as const;

/** Says which limit allows no spend and when apps can open again, and offers the exception. */
export function SpendRefusal({ block, state, now, onException }: SpendRefusalProps) {
  const translator = useTranslator();
  const { getText } = translator;
  const navigation = useStackNavigation();
  const creatureSize = useSceneSize() * CREATURE_SIZE_RATIO;
  const { balanceMinutes } = state.wallet;
  const openWindow = getOpenWindow(state.wallet, now);

  const time = formatUpcomingTime(translator, block.endsAt, now);
  const title = openWindow
    ? getText('spend.refusal.openUntil', {
        time: formatUpcomingTime(translator, openWindow.endsAt, now),
      })
    : getText('limits.resting', { time });
  useAnnouncement(title);

  function getMessage(): string {
    if (openWindow) return getText('spend.refusal.thenResting', { time });
    if (balanceMinutes === 0) return getText('spend.refusal.noBalance');
    return getText('spend.refusal.balanceKept', { count: balanceMinutes });
  }

  const actions = (
    <>
      {balanceMinutes > 0 ? (
        <KeepButton />
      ) : (
        <PillButton title={getText('common.done')} onPress={navigation.goBack} />
      )}
      <ExceptionOffer state={state} now={now} onException={onException} />
    </>
  );

  return (
    <NightScreen topBar={<TopBar onClose={navigation.goBack} />} actions={actions}>
      <HeroMessage
        illustration={
          <View style={styles.illustration}>
            <View style={styles.icon}>
              <Icon name={BLOCK_ICONS[block.reason]} size={48} color={nightPalette.highlight} />
            </View>
            <CurrentCreature size={creatureSize} expression="dozing" />
          </View>
        }
        overline={getText(`limits.blocks.${block.reason}`)}
        title={title}
        message={getMessage()}
      />
    </NightScreen>
  );
}

function ExceptionOffer({ state, now, onException }: Omit<SpendRefusalProps, 'block'>) {
  const translator = useTranslator();
  const { getText } = translator;
  const nextTime = getNextExceptionTime(state.limits, now);
  if (!nextTime && !isExceptionAvailable(state, now)) return null;

  return (
    <View style={nextTime && styles.usedException}>
      {!nextTime && (
        <PillButton
          title={getText('spend.exception.offer')}
          variant="plain"
          onPress={onException}
        />
      )}
      <AppText variant="footnote" color="secondaryText" isCentered>
        {nextTime
          ? getText('spend.exception.used', { time: formatDayAndTime(translator, nextTime, now) })
          : getText('spend.exception.terms', { minutes: MAX_EXCEPTION_MINUTES })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'stretch', alignItems: 'center' },
  icon: { position: 'absolute', top: 0, right: 0 },
  usedException: { paddingTop: spacing.sm },
});
