import type { Fuel } from '../../contract/fuel';
import type { Database, PriceRow, SupplierRow } from '../db/tables';
import type { DirectorySource, Listing, Quote } from './listing';

export const listOf = (text: string): string[] => (text ? text.split(' ') : []);

const toListing = (row: SupplierRow): Listing => ({
  id: row.id,
  name: row.name,
  fuels: listOf(row.fuels) as Fuel[],
  cod: row.cod === 1,
  zipPrefixes: listOf(row.zip_prefixes),
  phone: row.phone,
  web: row.web,
  offersService: row.offers_service === 1,
  states: listOf(row.states),
  minGallons: row.min_gallons,
  verified: row.verified === 1,
  sample: false,
  zips: listOf(row.zips),
});

const toQuote = (row: PriceRow): Quote => ({
  supplierId: row.supplier_id,
  fuel: row.fuel,
  day: row.day,
  tiers: JSON.parse(row.tiers),
  verified: row.verified === 1,
});

/** The imported directory, without retired suppliers. */
export async function storedSource(db: Database): Promise<DirectorySource> {
  const rows = await db.selectFrom('suppliers').selectAll().where('retired', '=', 0).execute();
  return {
    listings: rows.map(toListing),
    async quotesSince(day, supplierId) {
      const all = db.selectFrom('prices').selectAll().where('day', '>=', day).orderBy('day');
      const query = supplierId ? all.where('supplier_id', '=', supplierId) : all;
      return (await query.execute()).map(toQuote);
    },
  };
}
