import { Problem } from '@/lib/problems';
import type { CalendarEvent, DeviceCalendar } from '@/platform/calendar-types';

import { createRecorder } from './fake-recorder';

type Permission = 'granted' | 'undetermined' | 'denied';
type Device = 'phone' | 'no-calendar' | 'unavailable' | 'web';

const fresh = () => ({
  events: new Map<string, CalendarEvent>(),
  added: 0,
  prompts: 0,
  permission: 'undetermined' as Permission,
  answer: 'granted' as Permission,
  device: 'phone' as Device,
});

let state = fresh();
const { record, clear, ...recorder } = createRecorder<keyof DeviceCalendar>(
  () => new Problem('calendar-failed'),
);

export const calendar: DeviceCalendar = {
  async put(event, existingId) {
    record('put', event, existingId);
    if (state.device === 'unavailable') return { outcome: 'unavailable' };
    if (state.device === 'web') return { outcome: 'downloaded', eventId: event.key };
    if (state.permission === 'undetermined') {
      state.prompts += 1;
      state.permission = state.answer;
    }
    if (state.permission !== 'granted') return { outcome: 'refused' };
    if (state.device === 'no-calendar') return { outcome: 'no-calendar' };
    const isMove = existingId !== null && state.events.has(existingId);
    const eventId = isMove ? existingId : `event-${++state.added}`;
    state.events.set(eventId, event);
    return { outcome: isMove ? 'moved' : 'added', eventId };
  },

  async remove(eventId) {
    try {
      record('remove', eventId);
    } catch {
      return false;
    }
    if (state.permission !== 'granted') return false;
    state.events.delete(eventId);
    return true;
  },
};

/** Plays the phone and its owner. After `reset`, permission is undetermined and will be granted. */
export const fakeCalendar = {
  ...recorder,
  reset() {
    state = fresh();
    clear();
  },
  setPermission(permission: Permission) {
    state.permission = permission;
  },
  willAnswer(answer: Exclude<Permission, 'undetermined'>) {
    state.answer = answer;
  },
  setDevice(device: Device) {
    state.device = device;
  },
  /** How many times the system's permission prompt has shown. */
  prompts: () => state.prompts,
  events: () => [...state.events].map(([id, event]) => ({ id, ...event })),
  userDeletes: (eventId: string) => void state.events.delete(eventId),
};
