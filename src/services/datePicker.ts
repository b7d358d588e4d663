import type { CalendarDate } from '../domain';

export interface DatePickerProps {
  title: string;
  value: CalendarDate;
  minimum?: CalendarDate;
  maximum?: CalendarDate;
  onPick: (date: CalendarDate) => void;
  onCancel: () => void;
}
