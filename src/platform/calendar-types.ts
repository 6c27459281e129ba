import type { Day } from '@contract/days';

export type CalendarEvent = {
  day: Day;
  title: string;
  notes: string;
  /** Names the reminder across moves, as a tank's id does. */
  key: string;
};

export type CalendarResult =
  | { outcome: 'added' | 'moved' | 'downloaded'; eventId: string }
  | { outcome: 'refused' | 'no-calendar' | 'unavailable' };

export type DeviceCalendar = {
  /**
   * Asks for permission, then moves the existing event or, if it is gone, adds one. Any failure
   * that is not an outcome throws `Problem('calendar-failed')`.
   */
  put(event: CalendarEvent, existingId: string | null): Promise<CalendarResult>;
  /** Never prompts and never throws. Says whether the event is gone. */
  remove(eventId: string): Promise<boolean>;
};
