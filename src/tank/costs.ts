import { PRICE_DECIMALS } from '@contract/prices';
import BigNumber from 'bignumber.js';
import type { Zone } from 'luxon';

import { localDay } from '@/lib/local-time';
import { totalCents } from '@/lib/money';

import type { Delivery } from './records';
import { seasonOf, seasonRange, type Season } from './seasons';

/** Prices are dollars as exact decimal text, and null where no delivery has one. */
export type CostTotals = {
  count: number;
  gallons: number;
  spendCents: number;
  /** Weighted by gallons, over the deliveries that have a price. */
  averagePrice: string | null;
  lowestPrice: string | null;
  highestPrice: string | null;
  /** Deliveries without a price. Their gallons count; spend and prices leave them out. */
  unpricedCount: number;
};

/** `name` is the latest spelling, and empty for the deliveries that name no supplier. */
export type SupplierTotals = CostTotals & { name: string };

/** A priced delivery, with its change from the priced one before it: "-0.05", or null if none. */
export type PricePoint = { id: string; date: number; price: number; change: string | null };

export type CostSummary = CostTotals & {
  /** Most spent first. */
  suppliers: SupplierTotals[];
  /** Oldest first. A season's first change is from the season before. */
  prices: PricePoint[];
};

export type Costs = {
  allTime: CostSummary;
  /** The seasons that have a delivery, newest first. */
  seasons: (CostSummary & { season: Season })[];
};

// Sums run in whole millionths of a gallon and ten-thousandths of a dollar, which is exact and
// spares a BigNumber for each delivery. Their product can pass 2^53, so it is split in two.
const GALLON = 1e6;
const DOLLAR = 10 ** PRICE_DECIMALS;
const CENT = (GALLON * DOLLAR) / 100;
const SPLIT = 1e6;

type Facts = {
  supplier: string;
  volume: number;
  price: number | null;
  cents: number;
  /** Volume times price is `high * SPLIT + low`. */
  high: number;
  low: number;
  /** The last point made for the delivery, and the price that came before it then. */
  point: PricePoint | null;
  pointAfter: number | null;
};

/** A name without case, spacing or stops, so that "ACME  Oil Co." and "Acme Oil Co" are one. */
export const nameKey = (name: string): string =>
  (/[^ -~]/.test(name) ? name.normalize('NFKC') : name).toLowerCase().replace(/[\s.,]+/g, '');

/** Oldest first, and in order of entry within one instant. */
export const byTime = (a: Delivery, b: Delivery): number => a.date - b.date || a.seq - b.seq;

/** What a delivery cost: the ticket's total if it is kept, or else gallons times the exact price. */
export function costCents(
  delivery: Pick<Delivery, 'gallons' | 'ticketPrice' | 'ticketTotalCents'>,
): number | null {
  const { gallons, ticketPrice, ticketTotalCents } = delivery;
  if (ticketTotalCents !== null || ticketPrice === null) return ticketTotalCents;
  const volume = Math.round(gallons * GALLON);
  const product = volume * Math.round(Number(ticketPrice) * DOLLAR) + CENT / 2;
  const isExact = volume / GALLON === gallons && Number.isSafeInteger(product);
  return isExact ? (product - (product % CENT)) / CENT : totalCents(gallons, ticketPrice);
}

const knownFacts = new WeakMap<Delivery, Facts>();

function factsOf(delivery: Delivery): Facts {
  let facts = knownFacts.get(delivery);
  if (facts) return facts;
  const volume = Math.round(delivery.gallons * GALLON);
  const { ticketPrice } = delivery;
  const price = ticketPrice === null ? null : Math.round(Number(ticketPrice) * DOLLAR);
  const product = volume * (price ?? 0);
  facts = {
    supplier: nameKey(delivery.supplierName),
    volume,
    price,
    cents: costCents(delivery) ?? 0,
    high: Math.floor(product / SPLIT),
    low: product % SPLIT,
    point: null,
    pointAfter: null,
  };
  knownFacts.set(delivery, facts);
  return facts;
}

const dollarsOf = (price: number) => String(price / DOLLAR);

/** Running totals of some deliveries. */
class Tally {
  name = '';
  count = 0;
  unpriced = 0;
  volume = 0;
  pricedVolume = 0;
  cents = 0;
  high = 0;
  low = 0;
  lowest = Infinity;
  highest = 0;

  add({ volume, price, cents, high, low }: Facts) {
    this.count += 1;
    this.volume += volume;
    if (price === null) {
      this.unpriced += 1;
      return;
    }
    this.pricedVolume += volume;
    this.cents += cents;
    this.high += high;
    this.low += low;
    if (price < this.lowest) this.lowest = price;
    if (price > this.highest) this.highest = price;
  }

  absorb(other: Tally) {
    this.name = other.name;
    this.count += other.count;
    this.unpriced += other.unpriced;
    this.volume += other.volume;
    this.pricedVolume += other.pricedVolume;
    this.cents += other.cents;
    this.high += other.high;
    this.low += other.low;
    this.lowest = Math.min(this.lowest, other.lowest);
    this.highest = Math.max(this.highest, other.highest);
  }

  average(): number {
    const near = (this.high * SPLIT + this.low) / this.pricedVolume;
    // Floating point can round the wrong way only next to a half.
    if (Math.abs((near % 1) - 0.5) > 1e-6) return Math.round(near);
    const exact = new BigNumber(this.high).times(SPLIT).plus(this.low).div(this.pricedVolume);
    return exact.integerValue(BigNumber.ROUND_HALF_UP).toNumber();
  }

  totals(): CostTotals {
    const hasPrice = this.pricedVolume > 0;
    return {
      count: this.count,
      gallons: this.volume / GALLON,
      spendCents: this.cents,
      averagePrice: hasPrice ? dollarsOf(this.average()) : null,
      lowestPrice: hasPrice ? dollarsOf(this.lowest) : null,
      highestPrice: hasPrice ? dollarsOf(this.highest) : null,
      unpricedCount: this.unpriced,
    };
  }
}

type Book = { suppliers: Map<string, Tally>; prices: PricePoint[] };

function tallyOf({ suppliers }: Book, supplier: string): Tally {
  let tally = suppliers.get(supplier);
  if (!tally) suppliers.set(supplier, (tally = new Tally()));
  return tally;
}

function summarise({ suppliers, prices }: Book): CostSummary {
  const whole = new Tally();
  const each = [...suppliers.values()].map((tally) => {
    whole.absorb(tally);
    return { ...tally.totals(), name: tally.name.trim() };
  });
  each.sort((a, b) => b.spendCents - a.spendCents || b.gallons - a.gallons);
  return { ...whole.totals(), suppliers: each, prices };
}

/** What one tank's deliveries cost, for all time and for each season. They may be in any order. */
export function costsOf(deliveries: readonly Delivery[], zone: Zone): Costs {
  const allTime: Book = { suppliers: new Map(), prices: [] };
  const books: (Book & { season: Season; ends: number })[] = [];
  let book: (typeof books)[number] | undefined;
  let lastPrice: number | null = null;

  for (const delivery of [...deliveries].sort(byTime)) {
    const { id, date } = delivery;
    if (!book || date >= book.ends) {
      const season = seasonOf(localDay(date, zone));
      const ends = seasonRange(season, zone).to;
      books.push((book = { season, ends, suppliers: new Map(), prices: [] }));
    }
    const facts = factsOf(delivery);
    const tally = tallyOf(book, facts.supplier);
    tally.add(facts);
    tally.name = delivery.supplierName;
    if (facts.price === null) continue;
    if (!facts.point || facts.pointAfter !== lastPrice) {
      const change = lastPrice === null ? null : dollarsOf(facts.price - lastPrice);
      facts.point = { id, date, price: facts.price / DOLLAR, change };
      facts.pointAfter = lastPrice;
    }
    book.prices.push(facts.point);
    allTime.prices.push(facts.point);
    lastPrice = facts.price;
  }
  for (const { suppliers } of books) {
    suppliers.forEach((tally, supplier) => tallyOf(allTime, supplier).absorb(tally));
  }
  const seasons = books.map((each) => ({ ...summarise(each), season: each.season })).reverse();
  return { allTime: summarise(allTime), seasons };
}

/** Each delivery's change from the last price, by its id. The first and unpriced ones have none. */
export function priceChanges({ allTime }: Costs): Map<string, string> {
  const changes = new Map<string, string>();
  for (const { id, change } of allTime.prices) if (change !== null) changes.set(id, change);
  return changes;
}

/** One season's costs, or those of all time for null. Undefined for a season with no delivery. */
export const costsIn = (costs: Costs, season: Season | null): CostSummary | undefined =>
  season === null ? costs.allTime : costs.seasons.find((each) => each.season === season);
