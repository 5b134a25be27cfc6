import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { Card } from '../../src/components/Card';
import { corners, spacing } from '../../src/theme/layout';
import { usePalette } from '../../src/theme/usePalette';
import type { FakeDevice } from '../createFakes';

export interface DeviceProps {
  device: FakeDevice;
}

interface PanelSectionProps {
  title: string;
  note?: string;
  children?: ReactNode;
}

export function PanelSection({ title, note, children }: PanelSectionProps) {
  return (
    <Card style={styles.section}>
      <AppText variant="subheadStrong">{title}</AppText>
      {children}
      {note && (
        <AppText variant="footnote" color="secondaryText">
          {note}
        </AppText>
      )}
    </Card>
  );
}

interface PanelRowProps {
  label: string;
  children: ReactNode;
}

export function PanelRow({ label, children }: PanelRowProps) {
  return (
    <View role="group" aria-label={label} style={styles.row}>
      <AppText variant="footnote" color="secondaryText" style={styles.rowLabel}>
        {label}
      </AppText>
      <View style={styles.rowButtons}>{children}</View>
    </View>
  );
}

interface PanelButtonProps {
  title: string;
  isSelected?: boolean;
  onPress: () => void;
}

export function PanelButton({ title, isSelected, onPress }: PanelButtonProps) {
  const palette = usePalette();
  const backgroundColor = isSelected ? palette.tint : palette.fill;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, { backgroundColor }, pressed && styles.pressed]}
    >
      <AppText variant="footnoteStrong" color={isSelected ? 'card' : 'text'}>
        {title}
      </AppText>
    </Pressable>
  );
}

interface ChoiceRowProps<Option> {
  label: string;
  options: readonly Option[];
  value: string | undefined;
  onChange: (option: Option) => void;
}

export function ChoiceRow<Option extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceRowProps<Option>) {
  return (
    <PanelRow label={label}>
      {options.map((option) => (
        <PanelButton
          key={option}
          title={option}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </PanelRow>
  );
}

const styles = StyleSheet.create({
  section: { ...corners.option, gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  rowLabel: { width: 96, paddingTop: spacing.xs },
  rowButtons: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  button: { ...corners.pill, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  pressed: { opacity: 0.6 },
});
