import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { HeroMessage } from '../../components/HeroMessage';
import { NightScreen } from '../../components/NightScreen';
import { AnimatedFigure } from '../../components/sky/AnimatedFigure';
import { TopBar } from '../../components/TopBar';
import { getConstellation, isFinished } from '../../domain/sky/sky';
import { useTranslator } from '../../hooks/useTranslator';
import { describeStarCount } from '../../i18n/skyTexts';
import type { ScreenProps } from '../../navigation/routes';
import { useAppState } from '../../store/StoreContext';
import { spacing } from '../../theme/layout';

const FIGURE_TO_SCREEN_HEIGHT_RATIO = 0.48;

/** One constellation, drawn star by star. Its story is the reward for finishing it. */
export function ConstellationScreen({ navigation, route }: ScreenProps<'Constellation'>) {
  const translator = useTranslator();
  const { getText } = translator;
  const frame = useSafeAreaFrame();
  const { index } = route.params;
  const light = useAppState((state) => state.data.creature.light);
  const constellation = getConstellation(light, index);
  const { id, litStarCount } = constellation;

  return (
    <NightScreen
      topBar={
        <TopBar
          title={getText('sky.constellationIndex', { position: index + 1 })}
          isPushed
          onClose={navigation.goBack}
        />
      }
    >
      <HeroMessage
        illustration={
          <AnimatedFigure
            id={id}
            litStarCount={litStarCount}
            newStarCount={litStarCount}
            isTwinkling
            width={frame.width - 2 * spacing.xl}
            height={Math.round(frame.height * FIGURE_TO_SCREEN_HEIGHT_RATIO)}
          />
        }
        overline={describeStarCount(translator, constellation)}
        title={getText(`constellations.${id}.name`)}
        titleVariant="largeTitle"
        message={getText(
          isFinished(constellation) ? `constellations.${id}.fact` : 'sky.hiddenFact',
        )}
      />
    </NightScreen>
  );
}
