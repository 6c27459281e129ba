import { createBackend } from '@/api/backend';

import { databaseSuite } from '../support/database-suite';
import { deviceId, NOW } from '../support/server-data';
import { startTestServer } from '../support/test-server';

describe('on SQLite', () => databaseSuite());

test('while an import holds the write lock, reads go on and a share waits its turn', async () => {
  const server = await startTestServer({ clock: () => NOW });
  const backend = createBackend(server.apiUrl);
  const share = { zip3: '122', fuel: 'oil', price: 349, week: '2025-01-13', supplierId: null };

  const importing = await server.db.startTransaction().execute();
  await importing.deleteFrom('prices').execute();
  const sharing = backend.share(share, deviceId(1));
  await new Promise((resolve) => setTimeout(resolve, 300));
  expect(await backend.suppliers({ zip: '12207' })).toEqual([]);
  await importing.commit().execute();

  await sharing;
  expect(await server.db.selectFrom('shares').select('cents').execute()).toEqual([{ cents: 349 }]);
  await server.stop();
});
