import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut, ReduceMotion } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import type { CreatureLine } from '../../domain/creature/speech';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslator } from '../../hooks/useTranslator';
import { fixedColors } from '../../theme/colors';
import { corners, spacing } from '../../theme/layout';
import { FADE_DURATION_MS } from '../../theme/motion';
import { skyColors } from '../../theme/skyColors';
import { BAR_MAX_FONT_SCALE } from '../../theme/typography';

interface CreatureCaptionProps {
  line: CreatureLine;
  /** VoiceOver reads a reply to a tap, and is not interrupted by anything else. */
  isReply: boolean;
}

const POINTER_SIZE = 10;
const ENTERING = FadeIn.duration(FADE_DURATION_MS).reduceMotion(ReduceMotion.Never);
const EXITING = FadeOut.duration(FADE_DURATION_MS).reduceMotion(ReduceMotion.Never);

/** What the creature says, on the ground below it, where it covers nothing. */
export function CreatureCaption({ line, isReply }: CreatureCaptionProps) {
  const text = useTranslator().getText(`creature.lines.${line}`);
  useAnnouncement(isReply ? text : null);
  return (
    <Animated.View entering={ENTERING} exiting={EXITING} style={styles.container}>
      <View style={styles.pointer} />
      <View style={styles.caption}>
        <AppText
          variant="footnoteStrong"
          isCentered
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.text}
        >
          {text}
        </AppText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.xs / 2,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pointer: {
    width: POINTER_SIZE,
    height: POINTER_SIZE,
    marginBottom: -0.6 * POINTER_SIZE,
    borderRadius: 2,
    backgroundColor: skyColors.star,
    transform: [{ rotate: '45deg' }],
  },
  caption: {
    ...corners.option,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: skyColors.star,
  },
  text: { color: fixedColors.ink },
});
