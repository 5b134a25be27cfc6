import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticKind, Haptics } from '../feedback';
import { logError } from './logError';

const HAPTIC_EFFECTS: Record<HapticKind, () => Promise<void>> = {
  press: () => impactAsync(ImpactFeedbackStyle.Light),
  selection: selectionAsync,
  rep: () => impactAsync(ImpactFeedbackStyle.Heavy),
  partialRep: () => impactAsync(ImpactFeedbackStyle.Soft),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export const deviceHaptics: Haptics = {
  playHaptic(kind) {
    HAPTIC_EFFECTS[kind]().catch((error) => logError('playHaptic', error));
  },
};
