import { centsOf, PRICE_DECIMALS } from '@contract/prices';
import BigNumber from 'bignumber.js';

/** What an order costs, in cents. */
export const totalCents = (gallons: BigNumber.Value, price: BigNumber.Value): number =>
  centsOf(new BigNumber(gallons).times(price));

/** The price per gallon that a total implies, to the places that a ticket can show. */
export const priceFromTotal = (cents: number, gallons: BigNumber.Value): string =>
  new BigNumber(cents)
    .shiftedBy(-2)
    .div(gallons)
    .decimalPlaces(PRICE_DECIMALS, BigNumber.ROUND_HALF_UP)
    .toFixed();

export const dollarsOfCents = (cents: number): string =>
  new BigNumber(cents).shiftedBy(-2).toFixed(2);

/** "$1,126.72" */
export const showCents = (cents: number): string =>
  `$${new BigNumber(cents).shiftedBy(-2).toFormat(2)}`;

/** "$3.50" or "$3.499": two places, and more only where the price has them. */
export function showPrice(dollars: BigNumber.Value): string {
  const price = new BigNumber(dollars).decimalPlaces(PRICE_DECIMALS, BigNumber.ROUND_HALF_UP);
  return `$${price.toFixed(Math.max(2, price.decimalPlaces() ?? 0))}`;
}

/** "+$0.10" or "−$0.051" */
export function showPriceGap(dollars: BigNumber.Value): string {
  const gap = new BigNumber(dollars);
  return `${gap.isNegative() ? '−' : '+'}${showPrice(gap.abs())}`;
}
