import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslator } from '../../hooks/useTranslator';
import { fixedColors } from '../../theme/colors';
import { spacing } from '../../theme/layout';

const PAGE_NAMES = ['welcome', 'health', 'screenTime', 'notifications'] as const;
const DOT_SIZE = 8;

export type PageName = (typeof PAGE_NAMES)[number];

interface PageDotsProps {
  pageName: PageName;
}

export function PageDots({ pageName }: PageDotsProps) {
  const { getText } = useTranslator();
  const label = getText('onboarding.progress', {
    page: PAGE_NAMES.indexOf(pageName) + 1,
    total: PAGE_NAMES.length,
  });
  useAnnouncement(label);
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.dots}>
      {PAGE_NAMES.map((name) => (
        <View key={name} style={[styles.dot, name === pageName && styles.currentDot]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: {
    flexDirection: 'row',
    alignSelf: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: fixedColors.white,
    opacity: 0.36,
  },
  currentDot: { width: DOT_SIZE * 3, opacity: 1 },
});
