import { createSelector } from '@reduxjs/toolkit';

import { selectCosts } from '@/features/costs/select-costs';
import type { AppState } from '@/store/store';
import { selectForecast, selectLedger, selectMoment, selectWeather } from '@/store/tank-selectors';
import { costsIn, priceChanges } from '@/tank/costs';
import type { ForecastSpan } from '@/tank/forecast-types';
import { countBefore, type LedgerEntry, type Span } from '@/tank/ledger';
import { levelSeries } from '@/tank/level-series';
import type { Tank } from '@/tank/records';
import { firstPassing } from '@/tank/search';
import { seasonRange, seasonsSince, type Season } from '@/tank/seasons';
import { usageOver } from '@/tank/usage-totals';

const CHART_POINTS = 160;

const selectPriceChanges = createSelector([selectCosts], priceChanges);

/** All that History shows. Anything about one row is looked up only when that row is drawn. */
export const selectHistory = createSelector(
  [
    selectLedger,
    selectWeather,
    selectMoment,
    selectForecast,
    selectCosts,
    selectPriceChanges,
    (_state: AppState, _tank: Tank, wanted: Season | null) => wanted,
  ],
  (ledger, weather, moment, forecast, costs, changes, wanted) => {
    const { tank, entries, spans } = ledger;
    const seasons = entries[0] ? seasonsSince(entries[0].at, moment) : [];
    const season = seasons.find((each) => each === wanted) ?? null;
    const range = seasonRange(season, moment.zone);
    const spansBefore = (at: number, seq = -1) =>
      firstPassing(0, spans.length, (i) => (spans[i]!.to - at || spans[i]!.end.seq - seq) >= 0);
    const odd = forecast.spans.filter(({ leftOut }) => leftOut === 'odd');

    const spanEndingAt = (entry: LedgerEntry): Span | undefined => {
      const span = spans[spansBefore(entry.at, entry.seq)];
      return span?.end === entry ? span : undefined;
    };
    return {
      tank,
      moment,
      seasons,
      season,
      /** Newest first. */
      entries: entries
        .slice(countBefore(entries, range.from, -1), countBefore(entries, range.to, -1))
        .reverse(),
      levels: levelSeries(ledger, weather, moment, range, CHART_POINTS),
      usage: usageOver(ledger, weather, moment, range),
      costs: costsIn(costs, season),
      changes,
      hasSpans: spansBefore(range.from) < spansBefore(range.to),
      spanEndingAt,
      whyLeftOut: (span: Span): ForecastSpan['leftOut'] =>
        span.leftOut ??
        (odd.some(({ from, to }) => from <= span.from && span.to === to) ? 'odd' : null),
    };
  },
);

export type History = ReturnType<typeof selectHistory>;
