import { z } from 'zod';

export const MAX_NAME_LENGTH = 200;

export const zipSchema = z.string().regex(/^\d{5}$/, 'ZIP must be 5 digits.');
export const zip3Schema = z.string().regex(/^\d{3}$/, 'A ZIP area is 3 digits.');
export const stateSchema = z.string().regex(/^[A-Z]{2}$/, 'A state is two capital letters.');
export const dateSchema = z.iso.date();
export const supplierIdSchema = z
  .string()
  .regex(
    /^[\w.-]{1,64}$/,
    'A supplier id is 1 to 64 letters, digits, dots, dashes or underscores.',
  );
