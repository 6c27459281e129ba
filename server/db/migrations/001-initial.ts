import { randomBytes } from 'node:crypto';

import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

const key = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();
const required = (column: ColumnDefinitionBuilder) => column.notNull();

type Secrets = { secrets: { name: string; value: string } };

export async function up(db: Kysely<Secrets>): Promise<void> {
  await db.schema
    .createTable('imports')
    .addColumn('kind', 'text', key)
    .addColumn('revision', 'integer', required)
    .addColumn('imported_at', 'text', required)
    .execute();

  await db.schema
    .createTable('suppliers')
    .addColumn('id', 'text', key)
    .addColumn('name', 'text', required)
    .addColumn('fuels', 'text', required)
    .addColumn('cod', 'integer', required)
    .addColumn('states', 'text', required)
    .addColumn('zips', 'text', required)
    .addColumn('zip_prefixes', 'text', required)
    .addColumn('phone', 'text')
    .addColumn('web', 'text')
    .addColumn('offers_service', 'integer', required)
    .addColumn('verified', 'integer', required)
    .addColumn('min_gallons', 'integer')
    .addColumn('retired', 'integer', required)
    .execute();

  await db.schema
    .createTable('prices')
    .addColumn('supplier_id', 'text', (column) => column.notNull().references('suppliers.id'))
    .addColumn('fuel', 'text', required)
    .addColumn('day', 'integer', required)
    .addColumn('tiers', 'text', required)
    .addColumn('verified', 'integer', required)
    .addPrimaryKeyConstraint('prices_key', ['supplier_id', 'day', 'fuel'])
    .execute();
  await db.schema.createIndex('prices_by_day').on('prices').column('day').execute();

  await db.schema
    .createTable('weather')
    .addColumn('place', 'text', required)
    .addColumn('source', 'text', required)
    .addColumn('lat', 'double precision')
    .addColumn('lon', 'double precision')
    .addColumn('first_day', 'integer', required)
    .addColumn('last_day', 'integer', required)
    .addColumn('temps', 'bytea', required)
    .addPrimaryKeyConstraint('weather_key', ['place', 'source'])
    .execute();

  await db.schema
    .createTable('shares')
    .addColumn('zip3', 'text', required)
    .addColumn('fuel', 'text', required)
    .addColumn('week', 'integer', required)
    .addColumn('device', 'text', required)
    .addColumn('cents', 'integer', required)
    .addColumn('supplier_id', 'text')
    .addPrimaryKeyConstraint('shares_key', ['zip3', 'fuel', 'week', 'device'])
    .execute();

  await db.schema
    .createTable('secrets')
    .addColumn('name', 'text', key)
    .addColumn('value', 'text', required)
    .execute();
  await db
    .insertInto('secrets')
    .values({ name: 'device-key', value: randomBytes(32).toString('hex') })
    .execute();
}
