import type { CalendarEvent } from './calendar-types';
import { reminderSlot } from './reminder-slot';

const MAX_LINE_BYTES = 75;
const encoder = new TextEncoder();

const asText = (text: string) =>
  text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n?|\n/g, '\\n')
    .replace(/\p{Cc}/gu, ' ');

const asTime = (date: Date) => date.toISOString().replace(/[-:]|\.\d+/g, '');

function fold(line: string): string {
  let folded = '';
  let bytes = 0;
  for (const character of line) {
    const size = encoder.encode(character).length;
    if (bytes + size > MAX_LINE_BYTES) {
      folded += '\r\n ';
      bytes = 1;
    }
    folded += character;
    bytes += size;
  }
  return folded;
}

/** One event as an RFC 5545 file. Calendars replace an event of the same UID and lower sequence. */
export function writeICalendar(event: CalendarEvent, uid: string, sequence: number): string {
  const { start, end } = reminderSlot(event.day);
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Tank Tracker//Order reminder//EN',
    'BEGIN:VEVENT',
    `UID:${asText(uid)}`,
    `SEQUENCE:${sequence}`,
    `DTSTAMP:${asTime(new Date())}`,
    `DTSTART:${asTime(start)}`,
    `DTEND:${asTime(end)}`,
    `SUMMARY:${asText(event.title)}`,
    `DESCRIPTION:${asText(event.notes)}`,
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    `DESCRIPTION:${asText(event.title)}`,
    'TRIGGER:PT0S',
    'END:VALARM',
    'END:VEVENT',
    'END:VCALENDAR',
  ];
  return lines.map((line) => `${fold(line)}\r\n`).join('');
}
