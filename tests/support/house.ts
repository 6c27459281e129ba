import { dateOfDay, dayOfDate, type Day } from '@contract/days';

import { aFill, aReading, type AnyRecord } from './records';

/** A northern year, from about 22 °F in January to 72 °F in July, with weather on top. */
export const seasonalTemp = (day: Day): number =>
  47 - 25 * Math.cos((2 * Math.PI * (day - 20)) / 365.25) + 6 * Math.sin(day * 0.9);

type House = {
  /** The date of the last entry. */
  until: string;
  /** Days from each entry to the next, oldest first. */
  gaps: number[];
  base?: number;
  kFactor?: number;
  tempF?: (day: Day) => number;
  /** Multiplies the use in a gap. */
  factor?: (gap: number) => number;
  /** Whether readings are rounded to eighths. */
  eighths?: boolean;
};

/** Noon readings of a 275-gallon tank that burns by the model, filled whenever it is under 110. */
export function houseRecords(house: House): AnyRecord[] {
  const { until, gaps, base = 0.5, kFactor = 7, tempF = seasonalTemp, factor, eighths } = house;
  const hdd = (day: Day) => Math.max(0, 65 - tempF(day));
  let day = dayOfDate(until) - gaps.reduce((sum, gap) => sum + gap, 0);
  let level = 275;
  const read = () =>
    eighths
      ? aReading(dateOfDay(day), Math.round(level / 34.375) * 34.375, { inputMode: 'gauge' })
      : aReading(dateOfDay(day), level);

  const records: AnyRecord[] = [read()];
  gaps.forEach((gap, index) => {
    for (const end = day + gap; day < end; day++) {
      level -= (factor?.(index) ?? 1) * (base + (hdd(day) + hdd(day + 1)) / 2 / kFactor);
    }
    if (level >= 110) {
      records.push(read());
    } else {
      records.push(aFill(dateOfDay(day), 275 - level));
      level = 275;
    }
  });
  return records;
}

export const every = (days: number, count: number): number[] => Array(count).fill(days);
