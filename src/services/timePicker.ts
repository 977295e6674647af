/** A modal picker, which is open for as long as it is mounted. Times are local, as `HH:mm`. */
export interface TimePickerProps {
  initialTime: string;
  onConfirm: (time: string) => void;
  onDismiss: () => void;
}
