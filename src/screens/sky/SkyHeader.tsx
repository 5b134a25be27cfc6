import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { SkyScene } from '../../components/sky/SkyScene';
import { StarField } from '../../components/StarField';
import { countEarnedStars, getSkyProgress, TOTAL_STAR_COUNT } from '../../domain/sky/sky';
import { useTranslator } from '../../hooks/useTranslator';
import { describeStarCount } from '../../i18n/skyTexts';
import type { Translator } from '../../i18n/translator';
import { spacing } from '../../theme/layout';

interface SkyHeaderProps {
  light: number;
  sceneHeight: number;
  /** False once the scene has scrolled out of view, which unmounts it. */
  isSceneVisible: boolean;
}

function describeProgress(translator: Translator, light: number) {
  const { getText } = translator;
  const { isComplete, current, shootingStarCount, remainingLight } = getSkyProgress(light);
  if (isComplete) {
    return {
      title: getText('sky.complete'),
      count:
        shootingStarCount > 0
          ? getText('sky.shootingStarCount', { count: shootingStarCount })
          : getText('sky.starCount', { starCount: TOTAL_STAR_COUNT }),
      next: getText('sky.toShootingStar', { light: remainingLight }),
    };
  }
  const nextKey = countEarnedStars(light) === 0 ? 'sky.toFirstStar' : 'sky.toNextStar';
  return {
    title: getText(`constellations.${current.id}.name`),
    count: describeStarCount(translator, current),
    next: getText(nextKey, { light: remainingLight }),
  };
}

/** The current constellation, whose newest star lights again, and the title of the list. */
export function SkyHeader({ light, sceneHeight, isSceneVisible }: SkyHeaderProps) {
  const translator = useTranslator();
  const { getText } = translator;
  const { current, finishedCount, isComplete } = getSkyProgress(light);
  const { title, count, next } = describeProgress(translator, light);

  return (
    <View style={styles.header}>
      <View style={[styles.scene, { height: sceneHeight }]}>
        <StarField />
        {isSceneVisible && (
          <SkyScene
            constellation={current}
            newStarCount={1}
            height={sceneHeight}
            hasShootingStar={isComplete}
          />
        )}
      </View>
      <HeadingRow variant="title" title={title} count={count} />
      <ProgressBar
        fraction={current.litStarCount / current.starCount}
        label={getText('sky.progress')}
      />
      <AppText variant="subhead" color="secondaryText" style={styles.next}>
        {next}
      </AppText>
      <HeadingRow
        variant="smallTitle"
        title={getText('sky.constellations')}
        count={getText('sky.finishedCount', { finishedCount })}
      />
    </View>
  );
}

interface HeadingRowProps {
  variant: 'title' | 'smallTitle';
  title: string;
  count: string;
}

function HeadingRow({ variant, title, count }: HeadingRowProps) {
  return (
    <View style={styles.headingRow}>
      <AppText role="heading" variant={variant} style={styles.heading}>
        {title}
      </AppText>
      <AppText variant="subhead" color="secondaryText">
        {count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  scene: { alignItems: 'center' },
  headingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  heading: { flexShrink: 1 },
  next: { marginTop: spacing.xs / 2, marginBottom: spacing.xl },
});
