import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Stroke } from '../../components/creature/drawing/Stroke';
import { iconButtonStyles } from '../../components/IconButton';
import { PressableScale } from '../../components/PressableScale';
import { useTranslator } from '../../hooks/useTranslator';
import { useActions, useAppState } from '../../store/StoreContext';
import { fixedColors, nightPalette } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { BAR_MAX_FONT_SCALE } from '../../theme/typography';

/** Ionicons has no chair. */
const CHAIR_PATH = 'M6.5 3L8 14L7 21M8 14H17.5L18 21M7.7 17.5H17.7';
const GLYPH_WIDTH = 24;

/** Changes the stance during a run. */
export function SeatedToggle() {
  const { getText } = useTranslator();
  const { setResetStance, reportError } = useActions();
  const isSeated = useAppState((state) => state.data.settings.resetStance === 'seated');
  const backgroundColor = isSeated ? fixedColors.white : nightPalette.fill;
  return (
    <PressableScale
      role="switch"
      aria-checked={isSeated}
      onPress={() => setResetStance(isSeated ? 'standing' : 'seated').catch(reportError)}
      style={styles.toggle}
    >
      <View aria-hidden style={[iconButtonStyles.circle, { backgroundColor }]}>
        <Svg width={GLYPH_WIDTH} height={GLYPH_WIDTH}>
          <Stroke
            path={CHAIR_PATH}
            width={2.2}
            color={isSeated ? fixedColors.ink : fixedColors.white}
          />
        </Svg>
      </View>
      <AppText variant="footnote" isCentered maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {getText('dailyReset.stance.seated')}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  toggle: { alignItems: 'center', gap: spacing.xs },
});
