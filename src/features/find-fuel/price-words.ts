import type { Day } from '@contract/days';

import { showCents, showPrice, totalCents } from '@/lib/money';
import { showDay, showGallons } from '@/lib/wording';
import type { FailureKind } from '@/store/remote-slice';
import { priceGap, type OrderPrice } from '@/tank/ranking';

export const CALL_FOR_PRICE = 'Call for price.';

export const SAMPLE_NOTE = 'Sample suppliers and their prices are invented. Don’t order from them.';

export const FAILURE_WORDS: Record<FailureKind, string> = {
  offline: 'You’re offline, or the price server can’t be reached.',
  timeout: 'The price server took too long to answer.',
  refused: 'The price server is busy or down.',
  nonsense: 'The answer could not be read. On public Wi-Fi, sign in first.',
  aborted: 'The update was interrupted.',
  'no-server': 'This copy of the app has no price server set.',
};

/** "$524.85 for 150 gal" */
export const showOrderTotal = (gallons: number, dollars: string): string =>
  `${showCents(totalCents(gallons, dollars))} for ${showGallons(gallons, 1)}`;

/** "Price from Jan 5", or nothing for today's. */
export const showPriceDay = ({ day }: OrderPrice, today: Day): string | null =>
  day === today ? null : `Price from ${showDay(day, today)}`;

/** "$0.10 less than", "$0.051 more than" or "the same as" */
export function showComparison(dollars: string, base: string): string {
  const gap = priceGap(dollars, base);
  if (gap.isZero()) return 'the same as';
  return `${showPrice(gap.abs())} ${gap.isNegative() ? 'less' : 'more'} than`;
}
