import BigNumber from 'bignumber.js';

/** What may stand beside each kind of number, as in "$3.49/gal", "150 gal" and "70%". */
const UNITS = {
  gallons: /\s*(gal(lon)?s?\.?|g)$/i,
  dollars: /^(us)?\$\s*|\s*(\$|usd)$|\s*(\/|per\s)\s*gal(lon)?\.?$/gi,
  percent: /\s*%$/,
  days: /\s*days?$/i,
} as const;
export type NumberUnit = keyof typeof UNITS;

export type TypedNumber = { ok: true; value: BigNumber } | { ok: false; problem: string };

const PLAIN = /^-?(\d+\.?\d*|\.\d+)$/;
const GROUPED = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const MAX_LENGTH = 30;

/** Reads a number as people in the US type it. A comma that could be a decimal mark is refused. */
export function readTypedNumber(text: string, unit: NumberUnit): TypedNumber {
  const bare = text.length > MAX_LENGTH ? '' : text.trim().replace(UNITS[unit], '');
  if (PLAIN.test(bare) || GROUPED.test(bare)) {
    return { ok: true, value: new BigNumber(bare.replaceAll(',', '').replace(/\.$/, '')) };
  }
  if (/^-?[\d.]*,[\d,.]+$/.test(bare)) {
    return { ok: false, problem: 'Use a point for decimals, as in 3.49.' };
  }
  return { ok: false, problem: 'Enter a number.' };
}
