import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { corners, spacing } from '../theme/layout';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile, type IconTileProps } from './IconTile';

interface Feature {
  icon: IconTileProps;
  title: string;
  detail: string;
}

interface FeatureListProps {
  features: Feature[];
}

/** A stack of cards, each with an icon tile, a title and a line of detail. */
export function FeatureList({ features }: FeatureListProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.list}>
      {features.map(({ icon, title, detail }) => (
        <Card key={title} accessible style={[styles.card, !isLargeText && styles.row]}>
          <IconTile size={40} {...icon} />
          <View style={styles.labels}>
            <AppText variant="headline">{title}</AppText>
            <AppText variant="footnote" color="secondaryText">
              {detail}
            </AppText>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  card: { ...corners.option, gap: spacing.md, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  labels: { flexShrink: 1 },
});
