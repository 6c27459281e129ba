import BigNumber from 'bignumber.js';

import { dateOfDay } from '../../contract/days';
import {
  isPriceInRange,
  MAX_PRICE_CENTS,
  MIN_PRICE_CENTS,
  PRICE_DECIMALS,
} from '../../contract/prices';
import type { PriceRow } from '../db/tables';
import { upsert } from '../db/upsert';
import type { Quote } from '../directory/listing';
import { listOf } from '../directory/stored-source';
import { flagCell, fuelCell, idCell, MAX_ORDER_GALLONS, wholeGallons } from './cells';
import type { Change, Job } from './job';
import { BadValue, counted, quoted } from './report';
import { Sheet } from './sheet';

const COLUMNS = {
  required: ['supplier_id', 'fuel', 'date', 'price'],
  optional: ['min_gallons', 'verified'],
};

type Draft = Omit<Quote, 'tiers'> & { tiers: { minGallons: number; dollars: string | null }[] };

/** Two to four places. Rounding also mends a spreadsheet's 3.4499999999999997. */
function exactDollars(value: string): string {
  const price = new BigNumber(value).decimalPlaces(PRICE_DECIMALS, BigNumber.ROUND_HALF_UP);
  if (isPriceInRange(price)) return price.toFixed(Math.max(2, price.decimalPlaces() ?? 0));

  const range = [MIN_PRICE_CENTS, MAX_PRICE_CENTS].map((cents) => (cents / 100).toFixed(2));
  const inDollars = price.shiftedBy(-2);
  const advice = price.isZero()
    ? ' Leave it blank for no price.'
    : isPriceInRange(inDollars)
      ? ` If those are cents, write ${inDollars.toFixed()}.`
      : '';
  throw new BadValue(
    `price: ${value} is not from ${range.join(' to ')} dollars a gallon.${advice}`,
  );
}

function addTier(draft: Draft, minGallons: number, dollars: string | null): void {
  const earlier = draft.tiers.find((tier) => tier.minGallons === minGallons);
  if (!earlier) draft.tiers.push({ minGallons, dollars });
  else if (earlier.dollars !== dollars) {
    const other = earlier.dollars ?? 'no price';
    throw new BadValue(
      `price: An earlier row gives ${other} for this supplier, fuel, day and size.`,
    );
  }
}

function toRow({ supplierId, fuel, day, tiers, verified }: Draft): PriceRow {
  const priced = tiers.filter((tier) => tier.dollars).sort((a, b) => a.minGallons - b.minGallons);
  const json = JSON.stringify(priced);
  return { supplier_id: supplierId, fuel, day, tiers: json, verified: Number(verified) };
}

/** The rows for one supplier, fuel and day are its tiers, and replace all that it had that day. */
export async function readPrices(job: Job): Promise<Change> {
  const { db, lastDay, report } = job;
  const suppliers = await db.selectFrom('suppliers').select(['id', 'fuels']).execute();
  const fuelsById = new Map(suppliers.map(({ id, fuels }) => [id, listOf(fuels)]));
  const drafts = new Map<string, Draft>();
  const mended = new Map<string, string>();

  for (const file of job.files) {
    const sheet = await Sheet.open(file, COLUMNS, job);
    const idAt = sheet.column('supplier_id', (text) => (fuelsById.has(text) ? text : idCell(text)));
    const fuelAt = sheet.column('fuel', fuelCell);
    const dayAt = sheet.days('date', lastDay);
    const priceAt = sheet.numbers('price', 'dollars', MAX_PRICE_CENTS / 100);
    const sizeAt = sheet.numbers('min_gallons', 'gallons', MAX_ORDER_GALLONS);
    const verifiedAt = sheet.column('verified', flagCell);

    sheet.eachRow((row) => {
      const [supplierId, fuel, day, price] = [idAt(row), fuelAt(row), dayAt(row), priceAt(row)];
      const sold = fuelsById.get(supplierId);
      if (!sold) {
        throw new BadValue(`supplier_id: ${quoted(supplierId)} is unknown. Import it first.`);
      }
      if (price !== null && !sold.includes(fuel)) {
        throw new BadValue(`fuel: ${quoted(supplierId)} is not listed as selling ${fuel}.`);
      }
      if (day > lastDay) {
        throw new BadValue(
          `date: ${dateOfDay(day)} is in the future. Today is ${dateOfDay(lastDay)}.`,
        );
      }
      if (price !== null && !mended.has(price)) mended.set(price, exactDollars(price));

      const key = `${supplierId} ${fuel} ${day}`;
      const draft = drafts.get(key) ?? { supplierId, fuel, day, tiers: [], verified: true };
      addTier(draft, wholeGallons(sizeAt(row)) ?? 0, price === null ? null : mended.get(price)!);
      if (!verifiedAt(row) && price !== null) draft.verified = false;
      drafts.set(key, draft);
    });
  }

  const all = [...drafts.values()];
  const tiers = all.flatMap((draft) => draft.tiers);
  const blanks = tiers.filter((tier) => !tier.dollars).length;
  const days = [...new Set(all.map(({ day }) => day))].sort((a, b) => a - b).map(dateOfDay);
  const sellers = counted(new Set(all.map(({ supplierId }) => supplierId)).size, 'supplier');
  report.count('Blank, so no price that day', blanks);
  const rows = all.map(toRow);
  return {
    summary: `${counted(tiers.length - blanks, 'price')} of ${sellers}, ${days[0]} to ${days.at(-1)}`,
    write: (transaction) => upsert(transaction, 'prices', rows),
  };
}
