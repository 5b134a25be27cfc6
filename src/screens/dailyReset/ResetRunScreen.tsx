import { StackActions } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { NightScreen } from '../../components/NightScreen';
import { SpokenCuesButton } from '../../components/SpokenCuesButton';
import { StarField } from '../../components/StarField';
import { TopBar } from '../../components/TopBar';
import { RESET_MOVES } from '../../domain/dailyReset/resetMoves';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useTranslator } from '../../hooks/useTranslator';
import { formatCountdown } from '../../i18n/formatters';
import type { ScreenProps } from '../../navigation/routes';
import { useAppState } from '../../store/StoreContext';
import { gradients } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { MoveRing } from './MoveRing';
import { MoveSegments } from './MoveSegments';
import { PlaybackControls } from './PlaybackControls';
import { useMoveCues } from './useMoveCues';
import { useResetPlayback } from './useResetPlayback';

export function ResetRunScreen({ navigation, route }: ScreenProps<'ResetRun'>) {
  const { getText } = useTranslator();
  const { progress, isPlaying, togglePause, confirmExit } = useResetPlayback({
    run: route.params.run,
    // `target` replaces this route, and not another one that has opened above it.
    onCredited: () =>
      navigation.dispatch({
        ...StackActions.replace('ResetSummary'),
        target: navigation.getState().key,
      }),
    onExit: navigation.goBack,
  });
  const stance = useAppState((state) => state.data.settings.resetStance);
  const { move, moveIndex, moveFraction, nextMove, remainingMoveMs } = progress;
  const title = getText('dailyReset.moveIndex', {
    index: moveIndex + 1,
    total: RESET_MOVES.length,
  });
  const name = getText(`dailyReset.moves.${move}.name`);
  const instruction = getText(`dailyReset.moves.${move}.${stance}`);
  const remainingSeconds = Math.ceil(remainingMoveMs / 1_000);

  useKeepAwake(isPlaying);
  useMoveCues({ title, name, instruction }, isPlaying);

  return (
    <NightScreen
      stepName={move}
      gradient={gradients.dawn}
      contentStyle={styles.content}
      topBar={
        <>
          <TopBar title={title} onClose={confirmExit} accessory={<SpokenCuesButton />} />
          <MoveSegments moveIndex={moveIndex} moveFraction={moveFraction} />
        </>
      }
      hasFixedActions
      actions={
        <PlaybackControls isPlaying={isPlaying} nextMove={nextMove} onToggle={togglePause} />
      }
    >
      <View>
        <StarField />
        <MoveRing
          move={move}
          fraction={moveFraction}
          isPlaying={isPlaying}
          badge={isPlaying ? undefined : { icon: 'pause', label: getText('dailyReset.paused') }}
        />
      </View>
      <View style={styles.texts}>
        <AppText
          role="timer"
          aria-label={getText('dailyReset.secondsLeft', { count: remainingSeconds })}
          variant="timer"
          isCentered
          isTabular
        >
          {formatCountdown(remainingMoveMs)}
        </AppText>
        <AppText role="heading" variant="title" isCentered>
          {name}
        </AppText>
        <AppText isCentered>{instruction}</AppText>
      </View>
    </NightScreen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'space-evenly', gap: spacing.lg },
  texts: { gap: spacing.xs },
});
