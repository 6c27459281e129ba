import type { DeviceCalendar } from './calendar-types';
import { download } from './download';
import { writeICalendar } from './icalendar';

/** Sequences count seconds from here, so they rise across visits and fit the format's 32 bits. */
const SEQUENCE_START = Date.UTC(2025, 0, 1);
let sequence = 0;

export const calendar: DeviceCalendar = {
  async put(event) {
    const eventId = `${event.key}@tank-tracker`;
    sequence = Math.max(sequence + 1, Math.floor((Date.now() - SEQUENCE_START) / 1000));
    download('order-fuel.ics', writeICalendar(event, eventId, sequence), 'text/calendar');
    return { outcome: 'downloaded', eventId };
  },

  // A page cannot reach the calendar that the file was opened in.
  remove: async () => false,
};
