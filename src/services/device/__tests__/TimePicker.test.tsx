import { fireEvent, render, screen } from '@testing-library/react-native';

import { TimePicker } from '../TimePicker';

const MS_PER_HOUR = 3_600_000;

function renderPicker(onChange = jest.fn()) {
  render(
    <TimePicker
      value={new Date('2027-03-14T08:00:00')}
      minimumTime={new Date('2027-06-01T05:00:00')}
      maximumTime={new Date('2026-01-01T12:00:00')}
      localeTag="es-MX"
      label="Hora"
      onChange={onChange}
    />,
  );
  return screen.getByLabelText('Hora');
}

it('puts the value and both limits on one day', () => {
  const { date, minimumDate, maximumDate } = renderPicker().props;

  expect([date - minimumDate, maximumDate - date]).toEqual([3 * MS_PER_HOUR, 4 * MS_PER_HOUR]);
});

it('reports the chosen local time', () => {
  setTimeZone('Europe/Madrid');
  const onChange = jest.fn();
  const picker = renderPicker(onChange);

  fireEvent(picker, 'change', {
    nativeEvent: { timestamp: picker.props.date + 1.5 * MS_PER_HOUR },
  });

  const [time] = onChange.mock.lastCall;
  expect([time.getHours(), time.getMinutes()]).toEqual([9, 30]);
});
