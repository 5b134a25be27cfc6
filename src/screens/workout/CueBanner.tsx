import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { EXERCISE_DRAWINGS } from '../../components/exercise/exerciseDrawings';
import { Icon, type IconName } from '../../components/Icon';
import type { Exercise } from '../../domain/records';
import { useTranslator } from '../../hooks/useTranslator';
import { fixedColors, iconTileColors, lightPalette } from '../../theme/colors';
import { corners, spacing } from '../../theme/layout';
import { BAR_MAX_FONT_SCALE } from '../../theme/typography';
import { getCueText, type DisplayedCue } from './cueTexts';

interface CueBannerProps {
  cue: DisplayedCue;
  exercise: Exercise;
}

/** From two metres the fill registers before the text: white asks for a correction. */
const TONES = {
  status: { fill: fixedColors.opaqueNightFill, text: fixedColors.white, icon: fixedColors.amber },
  success: { fill: lightPalette.steps, text: fixedColors.white, icon: fixedColors.white },
  correction: { fill: fixedColors.white, text: fixedColors.ink, icon: iconTileColors.coral },
};

const CUE_STYLES: Record<DisplayedCue, { icon?: IconName; tone: keyof typeof TONES }> = {
  searching: { icon: 'scan', tone: 'status' },
  interrupted: { icon: 'pause-circle', tone: 'status' },
  inPosition: { icon: 'play-circle', tone: 'success' },
  fullRep: { icon: 'checkmark-circle', tone: 'success' },
  partialRep: { tone: 'correction' },
  depthHidden: { icon: 'refresh-circle', tone: 'correction' },
  topLow: { icon: 'arrow-up-circle', tone: 'correction' },
  armsLow: { icon: 'arrow-up-circle', tone: 'correction' },
  handsLow: { icon: 'arrow-up-circle', tone: 'correction' },
  oneArmOnly: { icon: 'armRaise', tone: 'correction' },
  feetStill: { icon: 'jumpingJack', tone: 'correction' },
  feetHidden: { icon: 'scan-circle', tone: 'correction' },
  bodySinking: { icon: 'body', tone: 'correction' },
  phoneSideways: { icon: 'phone-portrait', tone: 'correction' },
  noBody: { icon: 'body', tone: 'correction' },
  outOfPosition: { icon: 'body', tone: 'correction' },
  shouldersHidden: { icon: 'scan-circle', tone: 'correction' },
  armsHidden: { icon: 'scan-circle', tone: 'correction' },
  hipsHidden: { icon: 'scan-circle', tone: 'correction' },
  legsHidden: { icon: 'scan-circle', tone: 'correction' },
};

export function CueBanner({ cue, exercise }: CueBannerProps) {
  const translator = useTranslator();
  const { icon = EXERCISE_DRAWINGS[exercise].partialRepIcon, tone } = CUE_STYLES[cue];
  const colors = TONES[tone];
  return (
    <View accessible style={[styles.banner, { backgroundColor: colors.fill }]}>
      <View style={styles.headline}>
        <Icon name={icon} size={32} color={colors.icon} />
        <AppText
          variant="title"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={[styles.text, { color: colors.text }]}
        >
          {getCueText(translator, cue, exercise)}
        </AppText>
      </View>
      {cue === 'interrupted' && (
        <AppText
          variant="subhead"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          color="secondaryText"
          isCentered
        >
          {translator.getText('workout.interruptedNote')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { ...corners.card, gap: spacing.xs, padding: spacing.lg },
  headline: {
    gap: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flexShrink: 1 },
});
