import { z } from 'zod';

export const FUELS = ['oil', 'propane', 'kerosene'] as const;
export const fuelSchema = z.enum(FUELS);
export type Fuel = z.infer<typeof fuelSchema>;
