import { suppliersReplySchema, type Supplier } from '@contract/suppliers';

import { backend } from '@/api/client';
import type { Source } from '@/store/remote';

/** Who delivers to a ZIP, keyed by that ZIP. One reply holds the prices of every fuel. */
export const suppliersSource: Source<Supplier[]> = {
  name: 'suppliers',
  schema: suppliersReplySchema,
  keep: 30,
  freshForMs: 15 * 60_000,
  fetch: (zip) => backend.suppliers({ zip }),
};
