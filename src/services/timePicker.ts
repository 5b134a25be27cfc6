/** Props of the compact native time picker. Only the local hour and minute of each date matter. */
export interface TimePickerProps {
  value: Date;
  minimumTime?: Date;
  maximumTime?: Date;
  localeTag: string;
  label: string;
  onChange: (time: Date) => void;
}
