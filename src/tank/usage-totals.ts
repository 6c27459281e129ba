import type { Moment } from '@/lib/local-time';

import { burnAt, type Burn } from './burn';
import { degreeDays } from './degree-days';
import type { Ledger, Span } from './ledger';
import { firstPassing } from './search';
import { seasonRange, type Season, type TimeRange } from './seasons';
import { fitUsage } from './usage-model';
import type { Weather } from './weather-cache';

/** Measured use. `hdd` and `days` cover the same time as `gallons`, so their ratios are fair. */
export type Usage = {
  gallons: number;
  hdd: number;
  days: number;
  /** How many of the days had only normals for weather. */
  typicalWeatherDays: number;
};

/** The part of a span's use that fell between two instants in it, shared as the model burns. */
export function usedDuring(span: Span, from: number, to: number, modelled: Burn): number {
  const whole = modelled(span.from, span.to);
  if (whole > 0) return (span.usedGal * modelled(from, to)) / whole;
  return span.to > span.from ? (span.usedGal * (to - from)) / (span.to - span.from) : 0;
}

/**
 * The use measured between known levels within a range, or null if no span reaches into it. Spans
 * with negative use or an unread row are skipped; those that the user left out still burned fuel.
 */
export function usageOver(
  ledger: Ledger,
  known: Weather,
  moment: Moment,
  range: TimeRange,
): Usage | null {
  const { intervals, tank } = ledger;
  const weather = degreeDays(tank.zip, known.cache, moment);
  let modelled: Burn | undefined;
  const covered: TimeRange[] = [];
  let gallons = 0;

  const first = firstPassing(0, intervals.length, (i) => intervals[i]!.to >= range.from);
  for (let i = first; i < intervals.length && intervals[i]!.from < range.to; i++) {
    const span = intervals[i]!;
    if (span.leftOut === 'negative' || span.leftOut === 'import') continue;
    const from = Math.max(span.from, range.from);
    const to = Math.min(span.to, range.to);
    if (from === span.from && to === span.to) {
      gallons += span.usedGal;
    } else if (from < to) {
      modelled ??= burnAt(fitUsage(ledger, weather, moment.now).rates, weather);
      gallons += usedDuring(span, from, to, modelled);
    } else {
      continue;
    }
    const last = covered[covered.length - 1];
    if (last?.to === from) last.to = to;
    else covered.push({ from, to });
  }
  if (covered.length === 0) return null;

  const usage = { gallons, hdd: 0, days: 0, typicalWeatherDays: 0 };
  for (const stretch of covered) {
    const [from, to] = [weather.positionOf(stretch.from), weather.positionOf(stretch.to)];
    const { days, hdd } = weather.between(from, to);
    usage.days += days;
    usage.hdd += hdd;
    usage.typicalWeatherDays += weather.countSources(Math.round(from), Math.round(to) - 1).normal;
  }
  return usage;
}

/** With fewer degree days than this, hot water and cooking swamp the heating. */
const LEAST_HDD = 500;

export type SeasonUse = {
  galPerHdd: number;
  /** Against the season before: −0.1 is a tenth less. Null if that one was not measured. */
  change: number | null;
  /** The log covers only part of the two seasons, so `change` compares the dates that they share. */
  isPartial: boolean;
  /** Normals stand in for most days of a season in the comparison. */
  usesTypicalWeather: boolean;
};

/** A season's use for each degree day, or null until enough cold weather has been measured. */
export function seasonUse(
  ledger: Ledger,
  known: Weather,
  moment: Moment,
  season: Season,
): SeasonUse | null {
  const measure = (range: TimeRange) => {
    const usage = usageOver(ledger, known, moment, range);
    return usage && usage.hdd >= LEAST_HDD && usage.gallons > 0 ? usage : null;
  };
  const range = seasonRange(season, moment.zone);
  const usage = measure(range);
  if (!usage) return null;

  const earlier = seasonRange(season - 1, moment.zone);
  const lateStart = Math.max(0, ledger.spans[0]!.from - earlier.from);
  const earlyEnd = Math.max(0, range.to - ledger.spans.at(-1)!.to);
  const [after, before] = [range, earlier].map(({ from, to }) =>
    measure({ from: from + lateStart, to: to - earlyEnd }),
  );
  const rate = ({ gallons, hdd }: Usage) => gallons / hdd;
  return {
    galPerHdd: rate(usage),
    change: after && before ? rate(after) / rate(before) - 1 : null,
    isPartial: lateStart + earlyEnd > 0,
    usesTypicalWeather: [usage, before].some(
      (each) => each && each.typicalWeatherDays > each.days / 2,
    ),
  };
}
