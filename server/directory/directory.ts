import type { Day } from '../../contract/days';
import { FUELS, type Fuel } from '../../contract/fuel';
import { isPriceCurrent, PRICE_LIFE_DAYS } from '../../contract/prices';
import {
  BROWSE_PAGE_SIZE,
  PRICE_HISTORY_DAYS,
  type Price,
  type Supplier,
} from '../../contract/suppliers';
import type { Calendar } from '../calendar';
import { grouped } from '../grouped';
import { areasOf, priceOf, type DirectorySource, type Listing, type Quote } from './listing';

type Offer = { dollars: number; json: Buffer };
type Entry = {
  listing: Listing;
  /** Its place in name order. */
  rank: number;
  searchName: string;
  today: Day;
  prices: Price[];
  /** Its record for each fuel, serialized on first use. */
  offers: Partial<Record<Fuel, Offer>>;
};
type Browse = { fuel: Fuel; state?: string; q?: string; page: number };

const UNPRICED = Number.MAX_VALUE;
const [OPEN, COMMA, CLOSE] = [Buffer.from('['), Buffer.from(','), Buffer.from(']')];
const { compare } = new Intl.Collator('en');

/** Search ignores case, accents and the curly apostrophe that phone keyboards type. */
const folded = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase()
    .trim();

function currentPrices(listing: Listing, quotes: Quote[], today: Day): Price[] {
  return FUELS.filter((fuel) => listing.fuels.includes(fuel)).flatMap((fuel) => {
    const latest = quotes.findLast((quote) => quote.fuel === fuel);
    const price = latest && priceOf(latest);
    return price && isPriceCurrent(price.date, today) ? [price] : [];
  });
}

function recordOf({ listing: { zips, ...listing }, prices }: Entry, fuel: Fuel): Supplier {
  return {
    ...listing,
    zipPrefixes: zips.length > 0 ? areasOf(zips) : listing.zipPrefixes,
    price: prices.find((price) => price.fuel === fuel) ?? null,
    prices,
  };
}

function offerOf(entry: Entry, fuel: Fuel): Offer {
  const cached = entry.offers[fuel];
  if (cached) return cached;
  const record = recordOf(entry, fuel);
  const dollars = record.price ? Number(record.price.dollars) : UNPRICED;
  return (entry.offers[fuel] = { dollars, json: Buffer.from(JSON.stringify(record)) });
}

function jsonList(offers: Offer[]): Buffer {
  const parts: Buffer[] = [OPEN];
  for (const { json } of offers) {
    if (parts.length > 1) parts.push(COMMA);
    parts.push(json);
  }
  parts.push(CLOSE);
  return Buffer.concat(parts);
}

/** The suppliers and their current prices, indexed in memory. Lists come back as JSON. */
export class Directory {
  private readonly byId: Map<string, Entry>;
  /** By ZIP, or by 3-digit area for a supplier that lists no ZIPs. */
  private readonly byPlace: Map<string, Entry[]>;

  private constructor(
    private readonly source: DirectorySource,
    readonly entries: readonly Entry[],
  ) {
    this.byId = new Map(entries.map((entry) => [entry.listing.id, entry]));
    this.byPlace = grouped(entries, ({ listing }) =>
      listing.zips.length > 0 ? listing.zips : listing.zipPrefixes,
    );
  }

  static async load(source: DirectorySource, calendar: Calendar): Promise<Directory> {
    const recent = await source.quotesSince(calendar.earliest - PRICE_LIFE_DAYS);
    const quotes = grouped(recent, (quote) => [quote.supplierId]);
    const entries = [...source.listings]
      .sort((a, b) => compare(a.name, b.name) || compare(a.id, b.id))
      .map((listing, rank) => {
        const today = calendar.todayIn(listing.states[0]);
        const prices = currentPrices(listing, quotes.get(listing.id) ?? [], today);
        return { listing, rank, searchName: folded(listing.name), today, prices, offers: {} };
      });
    return new Directory(source, entries);
  }

  listing(id: string): Listing | undefined {
    return this.byId.get(id)?.listing;
  }

  covers(zip: string): boolean {
    return this.byPlace.has(zip) || this.byPlace.has(zip.slice(0, 3));
  }

  /** Cheapest first by exact price, then those without a price. Ties go by name. */
  deliveringTo(zip: string, fuel: Fuel): Buffer {
    const listed = this.byPlace.get(zip) ?? [];
    const inArea = this.byPlace.get(zip.slice(0, 3));
    const entries = inArea ? [...listed, ...inArea].sort((a, b) => a.rank - b.rank) : listed;
    return jsonList(
      entries.map((entry) => offerOf(entry, fuel)).sort((a, b) => a.dollars - b.dollars),
    );
  }

  browse({ fuel, state, q = '', page }: Browse): Buffer {
    const words = folded(q).split(/\s+/);
    const found = this.entries.filter(
      ({ listing, searchName }) =>
        (!state || listing.states.includes(state)) &&
        words.every((word) => searchName.includes(word)),
    );
    const shown = found.slice((page - 1) * BROWSE_PAGE_SIZE, page * BROWSE_PAGE_SIZE);
    return jsonList(shown.map((entry) => offerOf(entry, fuel)));
  }

  /** The supplier with its ZIPs and history, or nothing if the id is unknown. */
  async inFull(id: string, fuel: Fuel): Promise<Supplier[]> {
    const entry = this.byId.get(id);
    if (!entry) return [];
    const quotes = await this.source.quotesSince(entry.today - PRICE_HISTORY_DAYS + 1, id);
    const history = quotes
      .sort((a, b) => a.day - b.day || FUELS.indexOf(a.fuel) - FUELS.indexOf(b.fuel))
      .flatMap((quote) => priceOf(quote) ?? [])
      .map(({ tiers: _, ...headline }) => headline);
    return [{ ...recordOf(entry, fuel), zips: entry.listing.zips, history }];
  }
}
