export interface TimePickerProps {
  /** The control's accessibility label. */
  label: string
  /** `HH:mm`. */
  time: string
  onTimeChange: (time: string) => void
}
