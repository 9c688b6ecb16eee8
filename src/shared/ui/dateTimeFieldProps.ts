export interface DateTimeFieldProps {
  label: string;
  /** A `date` is `YYYY-MM-DD` and a `time` is `HH:mm`, both on the wall clock. */
  mode: 'date' | 'time';
  value: string;
  /** Called only with a whole, valid value. */
  onChange: (value: string) => void;
  error?: string;
}
