import type { DegreeDays, Exposure } from './degree-days';
import { deliveredBy, isKnown, type KnownEntry, type LedgerEntry } from './ledger';

/** Gallons used = `perDay` × days + `perHdd` × degree days. `perHdd` is 1 / K, and may be 0. */
export type Rates = { perDay: number; perHdd: number };

export const burnOver = ({ perDay, perHdd }: Rates, { days, hdd }: Exposure): number =>
  perDay * days + perHdd * hdd;

/** Gallons burned between two instants. */
export type Burn = (from: number, to: number) => number;

export const burnAt =
  (rates: Rates, weather: DegreeDays): Burn =>
  (from, to) =>
    burnOver(rates, weather.during(from, to));

/** A known level and the deliveries that followed it. */
export type Trail = { start: KnownEntry; deliveries: readonly LedgerEntry[] };

/** The trail that ends just before entry number `end`, as if `skipId` were not in the ledger. */
export function trailBefore(
  entries: readonly LedgerEntry[],
  end: number,
  skipId?: string,
): Trail | null {
  const deliveries: LedgerEntry[] = [];
  for (let i = end - 1; i >= 0; i--) {
    const entry = entries[i]!;
    if (entry.id === skipId) continue;
    if (isKnown(entry)) return { start: entry, deliveries: deliveries.reverse() };
    deliveries.push(entry);
  }
  return null;
}

export const deliveredOn = ({ deliveries }: Trail): number =>
  deliveries.reduce((sum, entry) => sum + deliveredBy(entry), 0);

/** The level at an instant after a trail. A tank neither burns below empty nor overflows. */
export function levelAfter(trail: Trail, at: number, burn: Burn, capacityGal: number): number {
  let level = trail.start.knownGal;
  let since = trail.start.at;
  for (const entry of trail.deliveries) {
    const before = Math.max(0, level - burn(since, entry.at));
    level = Math.min(capacityGal, before + deliveredBy(entry));
    since = entry.at;
  }
  return Math.max(0, level - burn(since, at));
}
