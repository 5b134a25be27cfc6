import { millisecondsInSecond } from 'date-fns/constants';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CurrentCreature } from '../../components/CurrentCreature';
import { HeroMessage } from '../../components/HeroMessage';
import { NightScreen } from '../../components/NightScreen';
import { PillButton } from '../../components/PillButton';
import type { DayUsage } from '../../domain/limits/limits';
import { useActiveDuration } from '../../hooks/useActiveDuration';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useTranslator } from '../../hooks/useTranslator';
import { formatDuration } from '../../i18n/timeTexts';
import { nightPalette } from '../../theme/colors';
import { corners, sizes, spacing } from '../../theme/layout';
import { BreathingRings } from './BreathingRings';
import { KeepButton } from './KeepButton';
import { useSceneSize } from './useSceneSize';

interface SpendPauseProps {
  durationSeconds: number;
  dayUsage: DayUsage;
  onContinue: () => void;
}

/** The length of breathing in, and of breathing out. */
const PHASE_MS = 5_000;
const CREATURE_SIZE_RATIO = 0.8;

export function SpendPause({ durationSeconds, dayUsage, onContinue }: SpendPauseProps) {
  const translator = useTranslator();
  const { getText } = translator;
  const sceneSize = useSceneSize();
  const durationMs = durationSeconds * millisecondsInSecond;
  const elapsedMs = useActiveDuration(useIsScreenVisible(), durationMs);

  const remainingSeconds = Math.ceil((durationMs - elapsedMs) / millisecondsInSecond);
  const isOver = remainingSeconds <= 0;
  const isInhaling = isOver || Math.floor(elapsedMs / PHASE_MS) % 2 === 0;
  const breathName = isInhaling ? 'inhale' : 'exhale';
  const title = getText(`spend.pause.${isOver ? 'over' : breathName}`);
  useAnnouncement(title);

  const actions = (
    <>
      <KeepButton />
      {isOver ? (
        <PillButton title={getText('common.continue')} variant="plain" onPress={onContinue} />
      ) : (
        <View style={styles.countdown}>
          <AppText variant="headline" color="secondaryText" isCentered isTabular>
            {getText('spend.pause.continueIn', { seconds: remainingSeconds })}
          </AppText>
        </View>
      )}
    </>
  );

  return (
    <NightScreen actions={actions} contentStyle={styles.content}>
      <HeroMessage
        illustration={
          <BreathingRings size={sceneSize} isInhaling={isInhaling} phaseMs={PHASE_MS}>
            <CurrentCreature
              size={sceneSize * CREATURE_SIZE_RATIO}
              expression={isOver ? 'calm' : 'dozing'}
            />
          </BreathingRings>
        }
        title={title}
        titleVariant="largeTitle"
        message={getText('spend.pause.message')}
      />
      {dayUsage.spendCount > 0 && (
        <View accessible style={styles.facts}>
          <Fact text={getText('spend.pause.spendCount', { count: dayUsage.spendCount })} />
          <Fact
            text={getText('spend.pause.spentToday', {
              duration: formatDuration(translator, dayUsage.spentMinutes),
            })}
          />
        </View>
      )}
    </NightScreen>
  );
}

function Fact({ text }: { text: string }) {
  return (
    <View style={styles.fact}>
      <AppText variant="subhead" isCentered>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  countdown: { minHeight: sizes.button, justifyContent: 'center' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  fact: {
    ...corners.pill,
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: nightPalette.card,
  },
});
