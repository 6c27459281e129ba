import { mondayOf, type Day } from '../../contract/days';
import { FUELS, type Fuel } from '../../contract/fuel';
import { HEADLINE_GALLONS } from '../../contract/prices';
import type { Calendar } from '../calendar';
import { firstBenchmarkWeek, type SharedPrice, type ShareSource } from '../community/benchmarks';
import type { DirectorySource, Listing, Quote } from '../directory/listing';
import { chance, pick } from './chance';
import { sampleListings } from './listings';
import { SAMPLE_ID_PREFIX } from './sample-id';

const TYPICAL_CENTS: Record<Fuel, number> = { oil: 345, propane: 300, kerosene: 430 };
const SHARE_THAT_POSTS: Record<Fuel, number> = { oil: 0.86, propane: 0.45, kerosene: 0.5 };
const ALASKA_EXTRA_CENTS = 70;

/** Cents added to the headline price for each order size. */
const TIER_STEPS = [
  { minGallons: 50, extra: 45 },
  { minGallons: 100, extra: 10 },
  { minGallons: HEADLINE_GALLONS, extra: 0 },
  { minGallons: 300, extra: -5 },
];

const numberOf = (listing: Listing) => Number(listing.id.slice(SAMPLE_ID_PREFIX.length));

/** A price is a function of the day, so the sample never goes stale and its past never changes. */
function centsOn(listing: Listing, fuel: Fuel, day: Day): number {
  const seed = numberOf(listing);
  const repricedOn = day - ((day + seed) % 4);
  const market = 18 * Math.sin(repricedOn / 58) + 7 * Math.sin(repricedOn / 9);
  const margin = 60 * (chance(seed, FUELS.indexOf(fuel), 10) - 0.5) + 6 * chance(seed, repricedOn);
  const freight = listing.states[0] === 'AK' ? ALASKA_EXTRA_CENTS : 0;
  return Math.round(TYPICAL_CENTS[fuel] + market + margin + freight);
}

function quoteOn(listing: Listing, fuel: Fuel, day: Day): Quote[] {
  const seed = numberOf(listing);
  const posts = chance(seed, FUELS.indexOf(fuel), 11) < SHARE_THAT_POSTS[fuel];
  const skipsToday = chance(seed, day, 12) < 0.12;
  if (!posts || skipsToday) return [];

  const cents = centsOn(listing, fuel, day);
  const tenth = chance(seed, 13) < 0.6 ? '9' : '';
  const steps =
    chance(seed, 14) < 0.55
      ? TIER_STEPS.filter((step) => step.minGallons >= (listing.minGallons ?? 0))
      : [{ minGallons: 0, extra: 0 }];
  const tiers = steps.map(({ minGallons, extra }) => ({
    minGallons,
    dollars: ((cents + extra) / 100).toFixed(2) + tenth,
  }));
  return [{ supplierId: listing.id, fuel, day, tiers, verified: false }];
}

export const sampleSource = (calendar: Calendar): DirectorySource => ({
  listings: sampleListings(),
  quotesSince: async (first, supplierId) =>
    sampleListings()
      .filter(({ id }) => !supplierId || id === supplierId)
      .flatMap((listing) => {
        const length = calendar.todayIn(listing.states[0]) - first + 1;
        return Array.from({ length }, (_, offset) =>
          listing.fuels.flatMap((fuel) => quoteOn(listing, fuel, first + offset)),
        ).flat();
      })
      .sort((a, b) => a.day - b.day),
});

/** Invented neighbours, who buy from the sample suppliers of their area. */
export const sampleShares: ShareSource = async ({ zip3, fuel }, today) => {
  const sellers = sampleListings()
    .filter(({ fuels, zipPrefixes }) => fuels.includes(fuel) && zipPrefixes.includes(zip3))
    .slice(0, 8);
  if (sellers.length === 0) return [];

  const shares: SharedPrice[] = [];
  for (let week = firstBenchmarkWeek(today); week <= mondayOf(today); week += 7) {
    const homes = (fuel === 'oil' ? 9 : 4) + Math.floor(12 * chance(Number(zip3), week));
    for (let home = 0; home < homes; home++) {
      const seller = pick(sellers, chance(Number(zip3), week, home));
      const cents = centsOn(seller, fuel, week) + Math.floor(10 * chance(week, home));
      shares.push({ week, device: `${week} ${home}`, cents, supplier_id: seller.id });
    }
  }
  return shares;
};
