import { calendarAt, type Calendar, type Clock } from './calendar';
import type { ShareSource } from './community/benchmarks';
import { storedShares } from './community/share-store';
import type { Database } from './db/tables';
import { Directory } from './directory/directory';
import { storedSource } from './directory/stored-source';
import { sampleShares, sampleSource } from './sample/market';
import { WeatherMap } from './weather/weather-map';

/** All that the server answers from, as of one set of imports and one day. It never changes. */
export type Snapshot = {
  calendar: Calendar;
  isSample: boolean;
  directory: Directory;
  weather: WeatherMap;
  shares: ShareSource;
};

export async function loadSnapshot(
  db: Database,
  calendar: Calendar,
  isSample: boolean,
): Promise<Snapshot> {
  const source = isSample ? sampleSource(calendar) : await storedSource(db);
  const weatherRows = await db.selectFrom('weather').selectAll().orderBy('place').execute();
  return {
    calendar,
    isSample,
    directory: await Directory.load(source, calendar),
    weather: new WeatherMap(weatherRows, calendar),
    shares: isSample ? sampleShares : storedShares(db),
  };
}

type Options = { clock: Clock; sample: boolean; recheckMs: number };

/** Keeps a snapshot, and replaces it after an import or when a day begins. */
export class Snapshots {
  private held: { stamp: string; snapshot: Snapshot } | undefined;
  private checkedAt = -Infinity;
  private checking: Promise<Snapshot> | undefined;

  constructor(
    private readonly db: Database,
    private readonly options: Options,
  ) {}

  /** Asks the database at most once in `recheckMs`; between checks it needs no promise. */
  current(): Snapshot | Promise<Snapshot> {
    const isFresh = performance.now() - this.checkedAt < this.options.recheckMs;
    if (this.held && isFresh) return this.held.snapshot;
    return (this.checking ??= this.check().finally(() => (this.checking = undefined)));
  }

  private async check(): Promise<Snapshot> {
    const calendar = calendarAt(this.options.clock());
    // Revisions are read before the data: an import that lands between them causes one more load.
    const imports = await this.db.selectFrom('imports').selectAll().orderBy('kind').execute();
    const stamp = calendar.stamp + JSON.stringify(imports);
    if (this.held?.stamp !== stamp) {
      const isSample = this.options.sample && !imports.some(({ kind }) => kind === 'suppliers');
      this.held = { stamp, snapshot: await loadSnapshot(this.db, calendar, isSample) };
    }
    this.checkedAt = performance.now();
    return this.held.snapshot;
  }
}
