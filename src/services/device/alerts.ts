import { Alert } from 'react-native';

import type { Alerts } from '../feedback';

export const deviceAlerts: Alerts = {
  requestConfirmation: ({ title, message, confirmLabel, cancelLabel }) =>
    new Promise((resolve) => {
      Alert.alert(title, message, [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
      ]);
    }),
};
