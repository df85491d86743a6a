export interface DatePickerProps {
  title: string;
  /** A calendar date, `YYYY-MM-DD`. */
  value: string;
  isOpen: boolean;
  onSelect: (value: string) => void;
  onClose: () => void;
}
