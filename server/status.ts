import { dateOfDay } from '../contract/days';
import { FUELS } from '../contract/fuel';
import { FORECAST_DAYS, SHORT_WINDOW_DAYS, type WeatherRecord } from '../contract/weather';
import { calendarAt } from './calendar';
import { IMPORT_KINDS, type Database } from './db/tables';
import { ZIPS } from './geography';
import { counted, showCount } from './import/report';
import { loadSnapshot, type Snapshot } from './snapshot';

/** NOAA's observations arrive a few days late. */
const RECENT_DAYS = 5;

const shareOf = (part: number, whole: number) => `${showCount(part)} of ${showCount(whole)}`;
const dateOrNone = (day: number | null) => (day === null ? 'none' : dateOfDay(day));

function priceLines({ directory }: Snapshot): string[] {
  return FUELS.flatMap((fuel) => {
    const sellers = directory.entries.filter(({ listing }) => listing.fuels.includes(fuel));
    const isToday = sellers.flatMap(({ prices, today }) =>
      prices.filter((price) => price.fuel === fuel).map(({ date }) => date >= dateOfDay(today)),
    );
    const line = `  ${fuel}: ${shareOf(isToday.length, sellers.length)} suppliers have a current price`;
    return sellers.length > 0
      ? [`${line}, ${showCount(isToday.filter(Boolean).length)} today's`]
      : [];
  });
}

function weatherLines({ weather, calendar }: Snapshot, zips: string[]): string[] {
  let [recent, month, ahead] = [0, 0, 0];
  for (const zip of zips) {
    const today = calendar.todayIn(ZIPS.get(zip)?.state);
    const [recentFrom, aheadFrom] = [dateOfDay(today - RECENT_DAYS), dateOfDay(today)];
    const records: WeatherRecord[] = JSON.parse(String(weather.jsonFor(zip, SHORT_WINDOW_DAYS)));
    const daysAhead = records.filter(({ date }) => date >= aheadFrom).length;
    if (records.some(({ date, source }) => source === 'observed' && date >= recentFrom))
      recent += 1;
    if (records.length - daysAhead === SHORT_WINDOW_DAYS) month += 1;
    if (daysAhead >= FORECAST_DAYS - 2) ahead += 1;
  }
  return [
    `  ${shareOf(recent, zips.length)} covered ZIPs have an observation from the last ${RECENT_DAYS} days`,
    `  ${shareOf(month, zips.length)} have all of the past ${SHORT_WINDOW_DAYS} days`,
    `  ${shareOf(ahead, zips.length)} have ${FORECAST_DAYS - 2} or more of the next ${FORECAST_DAYS} days`,
  ];
}

/** What the imported data covers and how fresh it is. The sample never counts. */
export async function statusOf(db: Database, now: number): Promise<string> {
  const snapshot = await loadSnapshot(db, calendarAt(now), false);
  const listings = snapshot.directory.entries.map(({ listing }) => listing);
  const states = [...new Set(listings.flatMap((listing) => listing.states))].sort();
  const zips = [...ZIPS.keys()].filter((zip) => snapshot.directory.covers(zip));

  const imports = await db.selectFrom('imports').selectAll().execute();
  const prices = await db
    .selectFrom('prices')
    .select(({ fn }) => fn.max<number | null>('day').as('latest'))
    .executeTakeFirstOrThrow();
  const sources = await db
    .selectFrom('weather')
    .select(({ fn }) => ['source', fn.max('last_day').as('latest'), fn.countAll().as('places')])
    .groupBy('source')
    .orderBy('source', 'desc')
    .execute();
  const shares = await db
    .selectFrom('shares')
    .select(({ fn }) => fn.countAll().as('count'))
    .executeTakeFirstOrThrow();

  return [
    `Suppliers: ${showCount(listings.length)}, ${showCount(listings.filter((s) => s.verified).length)} verified`,
    `  ${counted(zips.length, 'ZIP')} covered${states.length > 0 ? ` in ${states.join(' ')}` : ''}`,
    `Latest price: ${dateOrNone(prices.latest)}`,
    ...priceLines(snapshot),
    `Weather:${sources.length > 0 ? '' : ' none'}`,
    ...sources.map(
      ({ source, latest, places }) =>
        `  ${source} at ${counted(Number(places), 'place')}, up to ${dateOfDay(latest)}`,
    ),
    ...(zips.length > 0 ? weatherLines(snapshot, zips) : []),
    `Shares: ${showCount(Number(shares.count))}`,
    'Last imports:',
    ...IMPORT_KINDS.map(
      (kind) => `  ${kind}: ${imports.find((row) => row.kind === kind)?.imported_at ?? 'never'}`,
    ),
  ].join('\n');
}
