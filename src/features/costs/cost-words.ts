import BigNumber from 'bignumber.js';

import { showCents, showPrice } from '@/lib/money';
import { counted, showNumber } from '@/lib/wording';
import type { CostTotals } from '@/tank/costs';
import { seasonLabel, type Season } from '@/tank/seasons';
import type { SeasonUse } from '@/tank/usage-totals';

export const showDeliveries = (count: number): string => counted(count, 'delivery', 'deliveries');

export const showSpend = ({ averagePrice, spendCents }: CostTotals): string =>
  averagePrice === null ? 'No price' : showCents(spendCents);

/** To a tenth of a cent, as dealers quote. */
export const showAverage = (dollars: string): string =>
  showPrice(new BigNumber(dollars).decimalPlaces(3, BigNumber.ROUND_HALF_UP));

export function unpricedNote({ unpricedCount: count }: CostTotals): string | null {
  if (count === 0) return null;
  const [has, its] = count === 1 ? ['has', 'Its'] : ['have', 'Their'];
  return `${showDeliveries(count)} ${has} no price. ${its} gallons count, but not in spending or prices.`;
}

export const showUseRate = ({ galPerHdd }: SeasonUse): string =>
  `${showNumber(galPerHdd, 3)} gal per degree day`;

/** "8% less than 2025–26" */
export function showUseChange({ change, isPartial }: SeasonUse, season: Season): string | null {
  if (change === null) return null;
  const before = `${isPartial ? 'in the same months of ' : ''}${seasonLabel(season - 1)}`;
  const percent = Math.round(100 * Math.abs(change));
  if (percent === 0) return `Same as ${before}`;
  return `${percent}% ${change < 0 ? 'less' : 'more'} than ${before}`;
}
