import { requireOptionalNativeModule } from 'expo';
import type * as CalendarLibrary from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { asProblem } from '@/lib/problems';

import type { CalendarEvent, CalendarResult, DeviceCalendar } from './calendar-types';
import { reminderSlot } from './reminder-slot';

type Library = typeof CalendarLibrary;

/** Ends each event's notes. Android's ids are row numbers, which another phone gives to others. */
const SIGNATURE = 'Added by Tank Tracker.';

/**
 * The `legacy` entry is used because the newer one is a stub in Expo Go. It throws on import where
 * its native half is missing, so it loads on first use.
 */
const loadLibrary = (): Library | null =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  requireOptionalNativeModule('ExpoCalendar') ? require('expo-calendar/legacy') : null;

/** Error codes start with `E_` on Android and `ERR_` on iOS. */
const orNullOn = (code: string) => (error: { code?: string }) => {
  if (error.code?.endsWith(`_${code}`)) return null;
  throw error;
};

async function holdsOurEvent(library: Library, eventId: string): Promise<boolean> {
  if (Platform.OS === 'android' && !/^\d+$/.test(eventId)) return false;
  const event = await library.getEventAsync(eventId).catch(orNullOn('EVENT_NOT_FOUND'));
  return event?.notes?.includes(SIGNATURE) ?? false;
}

async function writableCalendar(library: Library): Promise<CalendarLibrary.Calendar | undefined> {
  if (Platform.OS === 'ios') {
    const usual = await library
      .getDefaultCalendarAsync()
      .catch(orNullOn('DEFAULT_CALENDAR_NOT_FOUND'));
    if (usual?.allowsModifications) return usual;
  }
  const all = await library.getCalendarsAsync(library.EntityTypes.EVENT);
  // Android rings no alarm for a hidden calendar.
  const usable = all.filter((one) => one.allowsModifications && one.isVisible !== false);
  return usable.find((one) => one.isPrimary) ?? usable[0];
}

async function put(event: CalendarEvent, existingId: string | null): Promise<CalendarResult> {
  const library = loadLibrary();
  if (!library) return { outcome: 'unavailable' };
  const { granted } = await library.requestCalendarPermissionsAsync();
  if (!granted) return { outcome: 'refused' };

  const { start, end } = reminderSlot(event.day);
  // A move sends every field, since both systems clear the alarm of an update that lacks one.
  const details = {
    title: event.title,
    notes: `${event.notes}\n\n${SIGNATURE}`,
    startDate: start,
    endDate: end,
    alarms: [{ relativeOffset: 0, method: library.AlarmMethod.ALERT }],
  };
  if (existingId && (await holdsOurEvent(library, existingId))) {
    return { outcome: 'moved', eventId: await library.updateEventAsync(existingId, details) };
  }
  const target = await writableCalendar(library);
  if (!target) return { outcome: 'no-calendar' };
  return { outcome: 'added', eventId: await library.createEventAsync(target.id, details) };
}

async function remove(eventId: string): Promise<boolean> {
  const library = loadLibrary();
  if (!library || !(await library.getCalendarPermissionsAsync()).granted) return false;
  if (await holdsOurEvent(library, eventId)) await library.deleteEventAsync(eventId);
  return true;
}

export const calendar: DeviceCalendar = {
  put: (event, existingId) =>
    put(event, existingId).catch((error: unknown) => {
      throw asProblem(error, 'calendar-failed');
    }),
  remove: (eventId) => remove(eventId).catch(() => false),
};
