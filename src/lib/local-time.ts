import { MS_PER_DAY, type Day } from '@contract/days';
import { DateTime, Settings, type Zone } from 'luxon';

/** A time and the time zone whose calendar days count. */
export type Moment = { now: number; zone: Zone };

/** The phone's clock and zone. Pure rules take this as an argument instead of calling it. */
export const currentMoment = (): Moment => ({ now: Date.now(), zone: Settings.defaultZone });

/** An instant on the zone's calendar, in days with a fraction: local noon is `day + 0.5`. */
export const dayPosition = (instant: number, zone: Zone): number =>
  (instant + zone.offset(instant) * 60_000) / MS_PER_DAY;

export const localDay = (instant: number, zone: Zone): Day =>
  Math.floor(dayPosition(instant, zone));

/** The instant at which the zone's clocks show `hour` o'clock on a day. */
export const instantOn = (day: Day, hour: number, zone: Zone): number =>
  DateTime.fromMillis(day * MS_PER_DAY, { zone: 'utc' })
    .set({ hour })
    .setZone(zone, { keepLocalTime: true })
    .toMillis();
