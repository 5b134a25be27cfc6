import { useEffect, useState } from 'react';

import { getConstellation, getSkyProgress } from '../domain/sky/sky';
import { useCreatureName } from '../hooks/useCreatureName';
import { useIsScreenVisible } from '../hooks/useIsScreenVisible';
import { useTranslator } from '../hooks/useTranslator';
import { useServices } from '../services/ServicesContext';
import { useActions, useAppState } from '../store/StoreContext';
import { HeroMessage } from './HeroMessage';
import { createLightingTimeline } from './sky/lightingTimeline';
import { SkyScene } from './sky/SkyScene';

interface ConstellationHeroProps {
  height: number;
}

/** Draws the constellation that was finished last, and records that it was shown. */
export function ConstellationHero({ height }: ConstellationHeroProps) {
  const { getText } = useTranslator();
  const { clock, haptics } = useServices();
  const { markConstellationsShown, reportError } = useActions();
  const isVisible = useIsScreenVisible();
  const name = useCreatureName();
  const [light] = useState(useAppState((state) => state.data.creature.light));
  const { finishedCount, isComplete } = getSkyProgress(light);
  const constellation = getConstellation(light, finishedCount - 1);
  const { id, starCount } = constellation;

  useEffect(() => {
    if (isVisible) markConstellationsShown(finishedCount).catch(reportError);
  }, [finishedCount, isVisible, markConstellationsShown, reportError]);

  useEffect(() => {
    const { finaleMs } = createLightingTimeline(0, starCount);
    return clock.startTimer(() => haptics.playHaptic('success'), finaleMs);
  }, [clock, haptics, starCount]);

  return (
    <HeroMessage
      illustration={
        <SkyScene
          constellation={constellation}
          newStarCount={starCount}
          height={height}
          expression="happy"
          hasShootingStar={isComplete}
        />
      }
      overline={getText(`celebration.${isComplete ? 'sky' : 'constellation'}Finished`, { name })}
      title={getText(`constellations.${id}.name`)}
      titleVariant="largeTitle"
      message={getText(`constellations.${id}.fact`)}
    />
  );
}
