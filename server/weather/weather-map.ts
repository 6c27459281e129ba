import { dateOfDay, type Day } from '../../contract/days';
import { FORECAST_DAYS, type WeatherRecord } from '../../contract/weather';
import type { Calendar } from '../calendar';
import type { WeatherRow } from '../db/tables';
import { nearbySearch, stateOf, ZIPS, type NearbySearch, type Position } from '../geography';
import { keptSpan, Series } from './series';

/** How far from a ZIP's centre its weather may come from. */
export const WEATHER_REACH_MILES = 50;

/** Most ZIPs get every day from their few nearest places, which are much cheaper to find. */
const FIRST_LOOK = 4;

type Source = WeatherRecord['source'];

/** The places that have one kind of data. A place imported by ZIP is named by that ZIP. */
class Layer {
  private readonly byPlace = new Map<string, Series>();
  private readonly near: NearbySearch<Position & { series: Series }>;
  private readonly first: Day;
  private readonly last: Day;

  constructor(rows: WeatherRow[]) {
    const positioned = rows.flatMap((row) => {
      const series = Series.unpack(row);
      this.byPlace.set(row.place, series);
      return row.lat === null || row.lon === null ? [] : [{ lat: row.lat, lon: row.lon, series }];
    });
    this.near = nearbySearch(positioned);
    this.first = rows.reduce((day, row) => Math.min(day, row.first_day), Infinity);
    this.last = rows.reduce((day, row) => Math.max(day, row.last_day), -Infinity);
  }

  /** Reads each day from the ZIP's own data, or else from the nearest place that has it. */
  readerFor(zip: string): (day: Day) => number | undefined {
    const own = this.byPlace.get(zip);
    const position = ZIPS.get(zip);
    const search = (atMost?: number) =>
      position ? this.near(position, WEATHER_REACH_MILES, atMost) : [];
    let nearest: ReturnType<typeof search> | undefined;
    let all: typeof nearest;

    const firstValue = (places: { series: Series }[], day: Day) => {
      for (const { series } of places) {
        const tenths = series.get(day);
        if (tenths !== undefined) return tenths;
      }
      return undefined;
    };
    return (day) =>
      day < this.first || day > this.last
        ? undefined
        : (own?.get(day) ??
          firstValue((nearest ??= search(FIRST_LOOK)), day) ??
          firstValue((all ??= search()), day));
  }
}

/** All imported weather, looked up by ZIP. */
export class WeatherMap {
  private readonly layers: Record<Source, Layer>;
  private readonly firstDay: Day;
  private readonly dates: string[];

  constructor(
    rows: WeatherRow[],
    private readonly calendar: Calendar,
  ) {
    const layer = (source: Source) => new Layer(rows.filter((row) => row.source === source));
    this.layers = { observed: layer('observed'), forecast: layer('forecast') };
    const { first, last } = keptSpan(calendar);
    this.firstDay = first;
    this.dates = Array.from({ length: last - first + 1 }, (_, index) => dateOfDay(first + index));
  }

  /** The past `days` days and the forecast week. A day that nothing in reach covers is absent. */
  recordsFor(zip: string, days: number): WeatherRecord[] {
    const today = this.calendar.todayIn(stateOf(zip));
    const observedOn = this.layers.observed.readerFor(zip);
    const forecastOn = this.layers.forecast.readerFor(zip);
    const records: WeatherRecord[] = [];
    for (let day = today - days; day < today + FORECAST_DAYS; day++) {
      const observed = day <= today ? observedOn(day) : undefined;
      const tenths = observed ?? forecastOn(day);
      if (tenths === undefined) continue;
      records.push({
        date: this.dates[day - this.firstDay]!,
        meanTempF: tenths / 10,
        source: observed === undefined ? 'forecast' : 'observed',
      });
    }
    return records;
  }
}
