import type { Fuel } from '@contract/fuel';

import type { Rates } from './burn';
import type { Tank } from './records';

const USUAL_FULL: Record<Fuel, number> = { oil: 0.9, kerosene: 0.9, propane: 0.8 };
const BTU_PER_GAL: Record<Fuel, number> = { oil: 138_500, kerosene: 135_000, propane: 91_500 };
const TYPICAL_OIL_K = 7.5;

/** The share of its capacity at which a driver usually stops filling a tank. */
export const usualFullFraction = (fuel: Fuel): number => USUAL_FULL[fuel];

/** The level after a delivery that is filled to full. */
export const fullGal = (tank: Tank): number => tank.capacityGal * tank.usableFraction;

/** Daily use whatever the weather, until the log can show it: propane also cooks and heats water. */
export const fixedBaseGalPerDay = (fuel: Fuel): number => (fuel === 'propane' ? 0.3 : 0);

/** How a typical home burns a fuel. */
export const typicalRates = (fuel: Fuel): Rates => ({
  perDay: fixedBaseGalPerDay(fuel),
  perHdd: BTU_PER_GAL.oil / BTU_PER_GAL[fuel] / TYPICAL_OIL_K,
});
