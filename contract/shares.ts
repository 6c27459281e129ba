import { z } from 'zod';

import { dayOfDate, mondayOf } from './days';
import { dateSchema, supplierIdSchema, zip3Schema } from './fields';
import { fuelSchema } from './fuel';
import { centsSchema } from './prices';

/** Carries the random device id, on POST /shares alone. */
export const SHARE_ID_HEADER = 'X-Share-Id';

export const shareIdSchema = z.uuid();

/** All that a share holds. A sixth field is refused. */
export const shareSchema = z.strictObject({
  zip3: zip3Schema,
  fuel: fuelSchema,
  price: centsSchema,
  week: dateSchema.refine(
    (date) => mondayOf(dayOfDate(date)) === dayOfDate(date),
    'A week is named by its Monday.',
  ),
  supplierId: supplierIdSchema.nullable(),
});
export type Share = z.infer<typeof shareSchema>;
