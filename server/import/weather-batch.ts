import { dateOfDay, type Day } from '../../contract/days';
import { meanTempSchema, type WeatherRecord } from '../../contract/weather';
import type { Database } from '../db/tables';
import { upsert } from '../db/upsert';
import type { Position } from '../geography';
import { keptSpan, Series, type Span } from '../weather/series';
import type { Change, Job } from './job';
import { BadValue, counted } from './report';

type Source = WeatherRecord['source'];
type Place = { place: string; position: Position | undefined; source: Source };

export const fahrenheitOf = (celsius: number): number => celsius * 1.8 + 32;

export const isPlausible = (meanTempF: number): boolean =>
  meanTempSchema.safeParse(meanTempF).success;

/** The daily means that an import has read so far. */
export class WeatherBatch {
  readonly span: Span;
  private readonly places = new Map<string, Place & { series: Series }>();

  constructor(private readonly job: Job) {
    this.span = keptSpan(job.calendar);
  }

  /** Whether a day is one that the server keeps. Those that are not are counted. */
  keeps(day: Day): boolean {
    const { first, last } = this.span;
    if (day < first) this.job.report.count('Skipped, more than two years old');
    if (day > last) this.job.report.count('Skipped, too far ahead');
    return day >= first && day <= last;
  }

  /** Returns the mean that an earlier row gave for the same place and day, if it differs. */
  add(place: Place, day: Day, meanTempF: number): number | undefined {
    if (!isPlausible(meanTempF))
      throw new BadValue(`${meanTempF} °F is not a daily mean on Earth.`);
    if (place.source === 'observed' && day > this.job.lastDay) {
      throw new BadValue(`${dateOfDay(day)} is in the future, so it cannot have been observed.`);
    }
    if (!this.keeps(day)) return undefined;

    const key = `${place.source} ${place.place}`;
    const entry = this.places.get(key) ?? { ...place, series: Series.empty(this.span) };
    this.places.set(key, entry);
    const [earlier, tenths] = [entry.series.get(day), Math.round(meanTempF * 10)];
    entry.series.set(day, tenths);
    return earlier === undefined || earlier === tenths ? undefined : earlier / 10;
  }

  isEmpty(): boolean {
    return this.places.size === 0;
  }

  change(): Change {
    let [count, first, last] = [0, Infinity, -Infinity];
    for (const { series } of this.places.values()) {
      const days = series.days();
      count += days.length;
      first = Math.min(first, days[0] ?? first);
      last = Math.max(last, days.at(-1) ?? last);
    }
    const places = new Set([...this.places.values()].map(({ place }) => place)).size;
    const span = `${dateOfDay(first)} to ${dateOfDay(last)}`;
    return {
      summary: `${counted(count, 'daily mean')} at ${counted(places, 'place')}, ${span}`,
      write: (db) => this.write(db),
    };
  }

  /** New days go over stored ones, and days that have grown too old fall away. */
  private async write(db: Database): Promise<void> {
    await db.deleteFrom('weather').where('last_day', '<', this.span.first).execute();
    for (const stored of await db.selectFrom('weather').selectAll().execute()) {
      this.places.get(`${stored.source} ${stored.place}`)?.series.fillFrom(Series.unpack(stored));
    }
    const rows = [...this.places.values()].map(({ place, source, position, series }) => {
      return {
        place,
        source,
        lat: position?.lat ?? null,
        lon: position?.lon ?? null,
        ...series.pack(),
      };
    });
    await upsert(db, 'weather', rows);
  }
}
