import { DateTime } from 'luxon';

import { dayOfDate, type Day } from '../contract/days';

export type Clock = () => number;

const EASTERN = 'America/New_York';

/** A state that spans two zones takes the one in which most of its people live. */
const STATES_BY_ZONE = {
  'America/Chicago': 'AL AR IA IL KS LA MN MO MS ND NE OK SD TN TX WI',
  'America/Denver': 'CO ID MT NM UT WY',
  'America/Phoenix': 'AZ',
  'America/Los_Angeles': 'CA NV OR WA',
  'America/Anchorage': 'AK',
  'Pacific/Honolulu': 'HI',
};

/** What day it is across the country at one instant. */
export type Calendar = {
  /** Today in the Eastern zone, where it begins first. */
  latest: Day;
  /** Today where it begins last. */
  earliest: Day;
  todayIn(state: string | undefined): Day;
  /** Changes whenever a day begins in any zone. */
  stamp: string;
};

export const dayIn = (zone: string, now: number): Day =>
  dayOfDate(DateTime.fromMillis(now, { zone }).toFormat('yyyy-MM-dd', { locale: 'en-US' }));

export function calendarAt(now: number): Calendar {
  const latest = dayIn(EASTERN, now);
  const todays = new Map<string | undefined, Day>();
  for (const [zone, states] of Object.entries(STATES_BY_ZONE)) {
    const today = dayIn(zone, now);
    for (const state of states.split(' ')) todays.set(state, today);
  }
  const days = [latest, ...todays.values()];
  return {
    latest,
    earliest: Math.min(...days),
    todayIn: (state) => todays.get(state) ?? latest,
    stamp: days.join(),
  };
}
