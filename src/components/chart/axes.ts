import type { Day } from '@contract/days';

import { showDay, showMonth } from '@/lib/wording';

export type Tick = { at: number; label: string };

/** Three or four round values that enclose `low` and `high`. */
export function roundTicks(low: number, high: number, show: (value: number) => string): Tick[] {
  const spread = Math.max(high - low, Math.abs(high) * 0.02, 0.01);
  const power = 10 ** Math.floor(Math.log10(spread / 3));
  const step = power * ([1, 2, 5].find((factor) => factor * power >= spread / 3) ?? 10);
  const first = Math.floor(low / step + 1e-9);
  const last = Math.max(first + 1, Math.ceil(high / step - 1e-9));
  return Array.from({ length: last - first + 1 }, (_, index) => {
    const at = Number(((first + index) * step).toPrecision(12));
    return { at, label: show(at) };
  });
}

/** The two ends of a range of days and its middle: dates, or months when it is over a year long. */
export function dayTicks(from: number, to: number, today: Day): Tick[] {
  const show = (day: Day) =>
    to - from > 366
      ? showMonth(day).replace(/^(\w{3})\w*/, '$1')
      : showDay(day, today).replace(/,.*/, '');
  const places = to - from < 4 ? [from, to] : [from, (from + to) / 2, to];
  return places.map((at) => ({ at, label: show(Math.floor(at)) }));
}

export const PERCENT_TICKS: Tick[] = [0, 50, 100].map((at) => ({ at, label: `${at}%` }));
