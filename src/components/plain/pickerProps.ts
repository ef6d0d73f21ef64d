export type PickerProps = {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm` */
  value: string;
  /** The value in words, where a button has to show it. */
  shown: string;
  min?: string;
  max?: string;
  clock24?: boolean;
  onChange: (value: string) => void;
  testID: string;
};
