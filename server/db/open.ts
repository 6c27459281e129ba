import { mkdirSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, PostgresDialect, SqliteDialect } from 'kysely';
import { Pool } from 'pg';

import * as initial from './migrations/001-initial';
import type { Database, Tables } from './tables';

/** They run in the order of their names. Add to the list; never change one that has shipped. */
const MIGRATIONS = { '001-initial': initial };

const LOCK_WAIT_MS = 60_000;

async function migrate(db: Database): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
}

async function openPostgres(connectionString: string): Promise<Database> {
  const pool = new Pool({ connectionString, connectionTimeoutMillis: 5000 });
  // A broken connection is dropped by the pool, and fails any query that was using it.
  // Without listeners it would also end the process.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  await migrate(db);
  return db;
}

async function openSqlite(file: string, lockWaitMs: number): Promise<Database> {
  mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  const database = new Sqlite(file, { timeout: LOCK_WAIT_MS });
  database.pragma('journal_mode = WAL');
  database.pragma('foreign_keys = ON');
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database }) });
  // On SQLite, Kysely neither locks other processes out of a migration nor makes it atomic.
  database.exec('begin immediate');
  await migrate(db);
  database.exec('commit');
  database.pragma(`busy_timeout = ${lockWaitMs}`);
  return db;
}

/**
 * Opens a postgres:// URL or an SQLite file, and brings its tables up to date.
 * SQLite blocks the whole process while it waits for another writer, for up to `lockWaitMs`.
 */
export async function openDatabase(url: string, lockWaitMs = LOCK_WAIT_MS): Promise<Database> {
  if (/^postgres(ql)?:\/\//i.test(url)) return openPostgres(url);
  if (!url || /^[a-z][\w+]+:/i.test(url)) {
    throw new Error('DATABASE_URL must be a file path or a postgres:// URL.');
  }
  return openSqlite(url, lockWaitMs);
}
