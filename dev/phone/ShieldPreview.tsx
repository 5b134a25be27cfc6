import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '../../src/components/AppText';
import { Creature } from '../../src/components/creature/Creature';
import { HeroMessage } from '../../src/components/HeroMessage';
import { fixedColors, nightPalette } from '../../src/theme/colors';
import { corners, sizes, spacing } from '../../src/theme/layout';
import { PaletteContext } from '../../src/theme/usePalette';
import type { ShieldButton } from '../screenTime/shield';
import type { SimulatedScreenTime } from '../screenTime/simulatedScreenTime';
import { simulator } from '../simulator';

interface ShieldPreviewProps {
  screenTime: SimulatedScreenTime;
}

/** The system's shield layout, filled from the snapshot that the extension receives. */
export function ShieldPreview({ screenTime }: ShieldPreviewProps) {
  const content = useStore(screenTime.store, useShallow(screenTime.getShieldContent));

  function handlePress(button: ShieldButton): void {
    const outcome = screenTime.pressShieldButton(button);
    if (outcome === 'openApp' || outcome === 'close') simulator.switchApp(null);
  }

  return (
    <PaletteContext value={nightPalette}>
      <View style={[StyleSheet.absoluteFill, styles.shield]}>
        <View style={styles.message}>
          <HeroMessage
            illustration={<Creature form={content.form} size={100} isAnimated={false} />}
            title={content.title}
            message={content.subtitle}
          />
        </View>
        <Pressable
          role="button"
          onPress={() => handlePress('primary')}
          style={[styles.button, styles.primaryButton]}
        >
          <AppText variant="headline" style={styles.primaryLabel}>
            {content.primaryButton}
          </AppText>
        </Pressable>
        {content.secondaryButton && (
          <Pressable role="button" onPress={() => handlePress('secondary')} style={styles.button}>
            <AppText variant="headline">{content.secondaryButton}</AppText>
          </Pressable>
        )}
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  shield: {
    gap: spacing.sm,
    padding: spacing.xl,
    paddingBottom: spacing.xxxl,
    backgroundColor: fixedColors.ink,
  },
  message: { flex: 1, justifyContent: 'center' },
  button: { ...corners.pill, height: sizes.button, alignItems: 'center', justifyContent: 'center' },
  primaryButton: { backgroundColor: fixedColors.amber },
  primaryLabel: { color: fixedColors.onAmber },
});
