import { screen } from '@testing-library/react-native';

import { enterReminderTime, renderSettings } from '../renderSettings';

it.each([
  ['4:00', '5:00 AM', 5],
  ['13:00', '12:00 PM', 12],
])('limits a reminder at %s to %s', async (timeText, expectedText, expectedHour) => {
  const { getData } = await renderSettings();

  await enterReminderTime(timeText);

  expect(screen.getByLabelText('Reminder time')).toHaveDisplayValue(expectedText);
  expect(getData().settings.reminderHour).toBe(expectedHour);
});
