import { contractSuite, realServer } from '../support/contract-suite';
import { databaseSuite } from '../support/database-suite';
import { startPostgres } from '../support/postgres';
import { eventually } from '../support/server-process';
import { startTestServer } from '../support/test-server';

let postgres: Awaited<ReturnType<typeof startPostgres>>;
beforeAll(async () => void (postgres = await startPostgres()));
afterAll(() => postgres?.stop());

const newDatabase = () => postgres.newDatabase();

describe('the contract on PostgreSQL', () => contractSuite(realServer(newDatabase)));
describe('on PostgreSQL', () => databaseSuite(newDatabase));

test('instances that start together on an empty database migrate it once', async () => {
  const databaseUrl = await newDatabase();
  const servers = await Promise.all([1, 2, 3].map(() => startTestServer({ databaseUrl })));
  expect(await servers[0].db.selectFrom('secrets').selectAll().execute()).toHaveLength(1);
  await Promise.all(servers.map((server) => server.stop()));
});

test('the server outlives a database outage, and logs no ZIP about it', async () => {
  const server = await startTestServer({ databaseUrl: await newDatabase() });
  const name = new URL(server.databaseUrl).pathname.slice(1);
  const statusOf = async (path: string) => (await fetch(server.apiUrl + path)).status;

  await postgres.admin.query(`alter database ${name} allow_connections false`);
  await postgres.admin.query(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1',
    [name],
  );
  await eventually(async () => (await statusOf('/health')) === 503);
  expect(await statusOf('/suppliers?zip=12207')).toBe(500);
  expect(server.logs.join()).toContain('GET /api/suppliers failed');
  expect(server.logs.join()).not.toContain('zip=');

  await postgres.admin.query(`alter database ${name} allow_connections true`);
  expect(await statusOf('/suppliers?zip=12207')).toBe(200);
  await server.stop();
});
