import { Alert } from 'react-native';

import { deviceAlerts } from '../alerts';

it.each([
  ['Clear', true],
  ['Cancel', false],
])('resolves a tap on %s to %s', async (buttonLabel, expected) => {
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, buttons) => {
    buttons?.find((button) => button.text === buttonLabel)?.onPress?.();
  });
  const confirmation = { title: 'A', message: 'B', confirmLabel: 'Clear', cancelLabel: 'Cancel' };

  expect(await deviceAlerts.requestConfirmation(confirmation)).toBe(expected);
});
