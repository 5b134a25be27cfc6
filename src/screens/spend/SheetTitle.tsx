import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { sizes, spacing } from '../../theme/layout';

interface SheetTitleProps {
  title: string;
  titleVariant?: 'title' | 'smallTitle';
  subtitle: string;
}

export function SheetTitle({ title, titleVariant = 'title', subtitle }: SheetTitleProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={!isLargeText && styles.besideCloseButton}>
      <AppText role="heading" variant={titleVariant} isCentered>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered>
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  besideCloseButton: { paddingHorizontal: sizes.touchTarget + spacing.xs },
});
