import { MAX_NAME_LENGTH, zipSchema } from '@contract/fields';
import { fuelSchema } from '@contract/fuel';
import { centsSchema, dollarsSchema } from '@contract/prices';
import { z } from 'zod';

import { LIMITS } from './limits';

export const idSchema = z.string().min(1).max(100);
export const nameSchema = z.string().max(MAX_NAME_LENGTH);

/** Milliseconds since 1970, UTC, up to the year 2200. */
export const instantSchema = z.int().min(0).max(7_258_118_400_000);

const between = ({ min, max }: { min: number; max: number }) => z.number().min(min).max(max);

export const tankSchema = z.object({
  id: idSchema,
  name: nameSchema,
  fuel: fuelSchema,
  capacityGal: between(LIMITS.capacityGal),
  usableFraction: between(LIMITS.usableFraction),
  zip: zipSchema,
  alertPct: between(LIMITS.alertPct),
  createdAt: instantSchema,
  /** Days from placing an order to its delivery. */
  leadDays: between(LIMITS.leadDays),
  /** Whether the user has said what "full" is for this tank. */
  fullConfirmed: z.boolean(),
});
export type Tank = z.infer<typeof tankSchema>;

const entryFields = {
  id: idSchema,
  tankId: idSchema,
  /** Order of entry across readings and deliveries; it settles ties in time. */
  seq: z.int().nonnegative(),
};

export const readingSchema = z.object({
  ...entryFields,
  takenAt: instantSchema,
  gallons: z.number().nonnegative(),
  inputMode: z.enum(['pct', 'gal', 'gauge']),
});
export type Reading = z.infer<typeof readingSchema>;

export const deliverySchema = z.object({
  ...entryFields,
  date: instantSchema,
  gallons: z.number().positive().max(LIMITS.deliveryGal),
  /** Whole cents. Null, like `ticketPrice`, only on an imported delivery that had no price. */
  pricePerGal: centsSchema.nullable(),
  /** The exact price in dollars, used for totals, order and display. */
  ticketPrice: dollarsSchema.nullable(),
  /** The ticket's total when the price was worked out from it, so that the cost stays exact. */
  ticketTotalCents: z.int().nonnegative().nullable(),
  /** A supplier in the directory. Null for a typed name or the user's own dealer. */
  supplierId: idSchema.nullable(),
  supplierName: nameSchema,
  filledFull: z.boolean(),
  levelAfterGal: z.number().nonnegative().nullable(),
  shared: z.enum(['no', 'queued', 'sent']),
  /** Imported deliveries are never shared. */
  imported: z.boolean(),
});
export type Delivery = z.infer<typeof deliverySchema>;

/**
 * A stretch of time that stays out of the fit. A span is left out when it overlaps the stretch by
 * more than an end point, or holds it when `from` equals `to`.
 */
export const omissionSchema = z.object({
  id: idSchema,
  tankId: idSchema,
  from: instantSchema,
  to: instantSchema,
  /** `import`: a row of an imported file that could not be read. */
  reason: z.enum(['user', 'import']),
});
export type Omission = z.infer<typeof omissionSchema>;

/** One tank with its entries, in any order. */
export type TankLog = {
  tank: Tank;
  readings: readonly Reading[];
  deliveries: readonly Delivery[];
  omissions: readonly Omission[];
};
