export type TimeInputProps = {
  label: string;
  /** `HH:mm` */
  value: string;
  clock24: boolean;
  onChange: (value: string) => void;
  testID: string;
};
