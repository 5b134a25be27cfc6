import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CurrentCreature } from '../../components/CurrentCreature';
import { NightScreen } from '../../components/NightScreen';
import { StarField } from '../../components/StarField';
import { TopBar } from '../../components/TopBar';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStackNavigation } from '../../navigation/routes';
import { sizes, spacing } from '../../theme/layout';

interface PaidTierLayoutProps {
  title: string;
  message?: string;
  actions: ReactNode;
  children: ReactNode;
}

const MIN_CREATURE_SIZE = 64;
const MAX_CREATURE_SIZE = 290;

/** The frame of every Paid Tier view: the close button, the creature and a title. */
export function PaidTierLayout({ title, message, actions, children }: PaidTierLayoutProps) {
  const navigation = useStackNavigation();
  const isLargeText = useIsLargeText();
  return (
    <NightScreen
      topBar={
        <View style={!isLargeText && styles.overlappingBar}>
          <TopBar onClose={navigation.goBack} />
        </View>
      }
      actions={actions}
      contentStyle={styles.content}
    >
      <FlexibleCreature />
      <View>
        <AppText
          role="heading"
          variant="largeTitle"
          isCentered
          style={!isLargeText && styles.titleBesideButton}
        >
          {title}
        </AppText>
        {message && (
          <AppText color="secondaryText" isCentered style={styles.message}>
            {message}
          </AppText>
        )}
      </View>
      {children}
    </NightScreen>
  );
}

/** Fills the height that the other views leave, so that it never pushes a control off the screen. */
function FlexibleCreature() {
  const [size, setSize] = useState(0);
  return (
    <View
      style={styles.creatureArea}
      onLayout={(event) => setSize(Math.floor(event.nativeEvent.layout.height))}
    >
      <StarField />
      <View style={[StyleSheet.absoluteFill, styles.creature]}>
        {size >= MIN_CREATURE_SIZE && <CurrentCreature size={size} expression="happy" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlappingBar: { zIndex: 1, marginBottom: -(sizes.touchTarget + spacing.sm) },
  titleBesideButton: { marginHorizontal: sizes.touchTarget - spacing.sm },
  content: { gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  message: { marginVertical: spacing.sm },
  creatureArea: { flexGrow: 1, maxHeight: MAX_CREATURE_SIZE, marginBottom: -spacing.lg },
  creature: { alignItems: 'center' },
});
