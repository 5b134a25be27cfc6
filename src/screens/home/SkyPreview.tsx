import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { PressableScale } from '../../components/PressableScale';
import { AnimatedFigure } from '../../components/sky/AnimatedFigure';
import { countEarnedStars, getSkyProgress } from '../../domain/sky/sky';
import { useTranslator } from '../../hooks/useTranslator';
import { describeConstellation } from '../../i18n/skyTexts';
import { useStackNavigation } from '../../navigation/routes';
import { useAppState } from '../../store/StoreContext';
import { spacing } from '../../theme/layout';

const FRAME = { width: 92, height: 84 };

/** The current constellation beside the creature. A new star lights in it, and it opens Sky. */
export function SkyPreview() {
  const translator = useTranslator();
  const navigation = useStackNavigation();
  const light = useAppState((state) => state.data.creature.light);
  const { current } = getSkyProgress(light);
  const starCount = countEarnedStars(light);
  const [lastGain, setLastGain] = useState({ starCount, newStarCount: 0 });
  if (starCount !== lastGain.starCount) {
    setLastGain({ starCount, newStarCount: Math.max(0, starCount - lastGain.starCount) });
  }

  return (
    <PressableScale
      aria-label={`${translator.getText('sky.open')}: ${describeConstellation(translator, current)}`}
      onPress={() => navigation.navigate('Sky')}
      style={styles.preview}
    >
      <AnimatedFigure
        key={lastGain.starCount}
        id={current.id}
        litStarCount={current.litStarCount}
        newStarCount={lastGain.newStarCount}
        isTwinkling={false}
        {...FRAME}
      />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  preview: { position: 'absolute', top: spacing.xs, left: spacing.sm },
});
