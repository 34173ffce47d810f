// Picks a day and a time of day.

/**
 * Each Date holds what a city's clocks show, in its UTC fields. The picker
 * works in UTC, so the phone's own zone plays no part.
 */
export interface WhenPickerProps {
  value: Date;
  firstDay: Date;
  lastDay: Date;
  onChange: (value: Date) => void;
}
