import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { CurrentCreature } from '../../components/CurrentCreature';
import { FormSummary } from '../../components/FormSummary';
import { GuardedPressable } from '../../components/GuardedPressable';
import { StarField } from '../../components/StarField';
import { useAppState } from '../../store/StoreContext';
import { gradients, nightPalette } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { PaletteContext } from '../../theme/usePalette';
import { CreatureCaption } from './CreatureCaption';
import { DozeMarks } from './DozeMarks';
import { GLOW_ELEVATION, Hills } from './Hills';
import { HomeBar } from './HomeBar';
import { SkyPreview } from './SkyPreview';
import { useCreatureBehavior } from './useCreatureBehavior';

const CREATURE_TO_SCREEN_HEIGHT_RATIO = 0.345;
/** The empty part of the drawing below the creature's feet. */
const FOOT_MARGIN_RATIO = 0.15;
const SCENE_CORNER_RADIUS = 32;

export function CreatureScene() {
  const insets = useSafeAreaInsets();
  const creatureSize = Math.round(useSafeAreaFrame().height * CREATURE_TO_SCREEN_HEIGHT_RATIO);
  const light = useAppState((state) => state.data.creature.light);
  const { utterance, isDozing, tapCount, handleTap } = useCreatureBehavior();

  return (
    <PaletteContext value={nightPalette}>
      <View style={[styles.scene, { paddingTop: insets.top }]}>
        <LinearGradient {...gradients.homeSky}>
          <View style={styles.upperSky}>
            <StarField />
          </View>
          <Hills />
          <HomeBar />
          <View>
            <GuardedPressable
              accessible={false}
              onPress={handleTap}
              style={[
                styles.creature,
                { marginBottom: GLOW_ELEVATION - creatureSize * FOOT_MARGIN_RATIO },
              ]}
            >
              {/* The creature reacts to a tap and to each gain of light. */}
              <CurrentCreature
                size={creatureSize}
                expression={isDozing ? 'dozing' : 'calm'}
                reactionCount={tapCount + light}
              />
              {isDozing && <DozeMarks />}
            </GuardedPressable>
            <SkyPreview />
            {utterance && <CreatureCaption {...utterance} />}
          </View>
        </LinearGradient>
        <LinearGradient {...gradients.homeGround} style={styles.ground}>
          <FormSummary light={light} />
        </LinearGradient>
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  scene: {
    backgroundColor: nightPalette.background,
    borderBottomLeftRadius: SCENE_CORNER_RADIUS,
    borderBottomRightRadius: SCENE_CORNER_RADIUS,
    borderCurve: 'continuous',
    overflow: 'hidden',
  },
  upperSky: { position: 'absolute', width: '100%', height: '55%' },
  creature: { alignSelf: 'center' },
  ground: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
});
