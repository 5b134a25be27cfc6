import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Creature } from '../../components/creature/Creature';
import { ProgressBar } from '../../components/ProgressBar';
import { getFormProgress } from '../../domain/creature/creature';
import { calculateLightWithWorkout } from '../../domain/workout/workout';
import { useTranslator } from '../../hooks/useTranslator';
import { describeCreature, describeRemainingLight } from '../../i18n/creatureTexts';
import { useAppState } from '../../store/StoreContext';
import { fixedColors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { BAR_MAX_FONT_SCALE } from '../../theme/typography';

interface LightCardProps {
  addedLight: number;
  repCount: number;
}

const CREATURE_SIZE = 68;

/** The creature, filling with this workout's light. It keeps its form until the evolution plays. */
export function LightCard({ addedLight, repCount }: LightCardProps) {
  const translator = useTranslator();
  const form = useAppState(({ data }) => data.creature.lastShownForm);
  const progress = getFormProgress(useAppState(({ data }) => calculateLightWithWorkout(data)));
  const hasNewForm = progress.form > form;
  const fraction = hasNewForm ? 1 : progress.fraction;

  return (
    <Card style={styles.card}>
      <Creature
        form={form}
        size={CREATURE_SIZE}
        progress={fraction}
        reactionCount={repCount}
        label={describeCreature(translator, form)}
      />
      <View style={styles.details}>
        <View style={styles.labels}>
          <AppText variant="subheadStrong" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} isTabular>
            {translator.getText('workout.addedLight', { light: addedLight })}
          </AppText>
          <AppText
            variant="subhead"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            color={hasNewForm ? 'highlight' : 'secondaryText'}
            isTabular
          >
            {hasNewForm
              ? translator.getText('workout.newForm')
              : describeRemainingLight(translator, progress)}
          </AppText>
        </View>
        <ProgressBar fraction={fraction} label={translator.getText('creature.progress')} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.sm,
    backgroundColor: fixedColors.opaqueNightFill,
  },
  details: { flex: 1, gap: spacing.sm, paddingVertical: spacing.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
