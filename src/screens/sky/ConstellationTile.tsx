import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { PressableScale } from '../../components/PressableScale';
import { StaticFigure } from '../../components/sky/StaticFigure';
import { isFinished, type ConstellationProgress } from '../../domain/sky/sky';
import { useTranslator } from '../../hooks/useTranslator';
import { describeConstellation, describeStarCount } from '../../i18n/skyTexts';
import { useStackNavigation } from '../../navigation/routes';
import { nightPalette } from '../../theme/colors';
import { corners, spacing } from '../../theme/layout';

interface ConstellationTileProps {
  constellation: ConstellationProgress;
  index: number;
  columnCount: number;
}

const FIGURE_FRAME = { width: 92, height: 78 };
/** Keeps the longest one-word name whole in a third of a 375-point screen. */
const GRID_MAX_FONT_SCALE = 1.05;

export const ConstellationTile = memo(function ConstellationTile({
  constellation,
  index,
  columnCount,
}: ConstellationTileProps) {
  const translator = useTranslator();
  const navigation = useStackNavigation();
  const width = (useSafeAreaFrame().width - 2 * spacing.md) / columnCount - 2 * spacing.xs;
  return (
    <PressableScale
      aria-label={describeConstellation(translator, constellation)}
      onPress={() => navigation.navigate('Constellation', { index })}
      style={[styles.tile, isFinished(constellation) ? styles.finished : styles.ahead, { width }]}
    >
      <StaticFigure constellation={constellation} {...FIGURE_FRAME} />
      <AppText
        variant="footnoteStrong"
        isCentered
        maxFontSizeMultiplier={columnCount > 1 ? GRID_MAX_FONT_SCALE : undefined}
      >
        {translator.getText(`constellations.${constellation.id}.name`)}
      </AppText>
      <AppText variant="footnote" color="secondaryText" isCentered>
        {describeStarCount(translator, constellation)}
      </AppText>
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  tile: {
    ...corners.option,
    alignItems: 'center',
    gap: spacing.xs / 2,
    margin: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs / 2,
  },
  finished: { backgroundColor: nightPalette.card },
  ahead: { boxShadow: `inset 0 0 0 1px ${nightPalette.separator}` },
});
