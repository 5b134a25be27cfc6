import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/layout';
import { AppText } from './AppText';
import { HasStarsContext } from './NightSky';
import { StarField } from './StarField';

interface HeroMessageProps {
  /** The creature or a large `IconTile`. */
  illustration: ReactNode;
  overline?: string;
  title: string;
  titleVariant?: 'largeTitle' | 'title';
  message?: string;
}

/** An illustration above a centered title and one sentence. */
export function HeroMessage({
  illustration,
  overline,
  title,
  titleVariant = 'title',
  message,
}: HeroMessageProps) {
  const hasStars = useContext(HasStarsContext);
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        {hasStars && <StarField />}
        {illustration}
      </View>
      {overline && (
        <AppText variant="subheadStrong" color="highlight" isCentered>
          {overline}
        </AppText>
      )}
      <AppText role="heading" variant={titleVariant} isCentered>
        {title}
      </AppText>
      {message && (
        <AppText color="secondaryText" isCentered>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  illustration: { alignItems: 'center', marginBottom: spacing.sm },
});
