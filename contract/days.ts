/**
 * Calendar days as whole numbers, counted from 1970-01-01. They carry no time zone, so adding
 * days is plain addition and a loop over years costs almost nothing.
 */
export type Day = number;

export const MS_PER_DAY = 86_400_000;

/** The day that a YYYY-MM-DD date names. */
export const dayOfDate = (date: string): Day => Date.parse(date) / MS_PER_DAY;

/** A day as YYYY-MM-DD. */
export const dateOfDay = (day: Day): string =>
  new Date(day * MS_PER_DAY).toISOString().slice(0, 10);

/** The Monday of the ISO week that holds a day. Day 4 was a Monday. */
export const mondayOf = (day: Day): Day => day - ((((day - 4) % 7) + 7) % 7);
