import { dateOfDay, type Day } from '../../contract/days';
import type { Fuel } from '../../contract/fuel';
import { centsOf, HEADLINE_GALLONS, tierFor } from '../../contract/prices';
import type { Price, Supplier } from '../../contract/suppliers';

/** A supplier without its prices. */
export type Listing = Required<Omit<Supplier, 'price' | 'prices' | 'history'>>;

type Tier = { minGallons: number; dollars: string };

/** What a supplier asked for one fuel on one day, smallest order first. No tiers means no price. */
export type Quote = { supplierId: string; fuel: Fuel; day: Day; tiers: Tier[]; verified: boolean };

/** Where a directory comes from: the database or the sample, never both. */
export type DirectorySource = {
  listings: Listing[];
  /** Oldest first, for one supplier or for all. */
  quotesSince(day: Day, supplierId?: string): Promise<Quote[]>;
};

/** A quote as it is served. A supplier with no tier for the headline order shows its smallest. */
export function priceOf({ fuel, day, tiers, verified }: Quote): Price | undefined {
  const priced = tiers.map((tier) => ({ ...tier, cents: centsOf(tier.dollars) }));
  const headline = tierFor(priced, HEADLINE_GALLONS) ?? priced[0];
  if (!headline) return undefined;
  const { cents, dollars } = headline;
  const price = { fuel, cents, date: dateOfDay(day), verified, dollars };
  return tiers.some((tier) => tier.minGallons > 0) ? { ...price, tiers: priced } : price;
}

export const areasOf = (zips: string[]): string[] =>
  [...new Set(zips.map((zip) => zip.slice(0, 3)))].sort();
