import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import type { ResetMove } from '../../domain/dailyReset/resetMoves';
import { useTranslator } from '../../hooks/useTranslator';
import { fixedColors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { BAR_MAX_FONT_SCALE } from '../../theme/typography';
import { SeatedToggle } from './SeatedToggle';

interface PlaybackControlsProps {
  isPlaying: boolean;
  nextMove: ResetMove | null;
  onToggle: () => void;
}

const BUTTON_SIZE = 76;

/** The stance and pause buttons, above the name of the next move. */
export function PlaybackControls({ isPlaying, nextMove, onToggle }: PlaybackControlsProps) {
  const { getText } = useTranslator();
  return (
    <View style={styles.controls}>
      <View style={styles.row}>
        <View style={styles.side}>
          <SeatedToggle />
        </View>
        <PressableScale
          aria-label={getText(isPlaying ? 'dailyReset.pause' : 'dailyReset.resume')}
          onPress={onToggle}
          style={[styles.button, !isPlaying && styles.resumeButton]}
        >
          <Icon name={isPlaying ? 'pause' : 'play'} size={34} color={fixedColors.ink} />
        </PressableScale>
        <View style={styles.side} />
      </View>
      <AppText variant="subheadStrong" isCentered maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {nextMove
          ? getText('dailyReset.nextMove', { name: getText(`dailyReset.moves.${nextMove}.name`) })
          : getText('dailyReset.lastMove')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.xs },
  row: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, alignItems: 'center' },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: BUTTON_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: fixedColors.white,
  },
  // The padding centers the triangle optically.
  resumeButton: { paddingLeft: spacing.xs, backgroundColor: fixedColors.amber },
});
