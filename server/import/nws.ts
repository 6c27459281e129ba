import { Interval } from 'luxon';
import { z } from 'zod';

import { MS_PER_DAY, type Day } from '../../contract/days';
import type { Job } from './job';
import { BadValue } from './report';
import { readText } from './text-file';
import { fahrenheitOf, type WeatherBatch } from './weather-batch';

const periodSchema = z.object({
  validTime: z
    .string()
    .transform((text) => Interval.fromISO(text, { zone: 'utc' }))
    .refine((interval) => interval.isValid, 'Expected a start time and a duration'),
  value: z.number().nullable(),
});
const layerSchema = z.object({
  uom: z.enum(['wmoUnit:degC', 'wmoUnit:degF']),
  values: z.array(periodSchema),
});
const cornerSchema = z.tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)]);
const gridpointSchema = z.object({
  geometry: z.object({ coordinates: z.tuple([z.array(cornerSchema).min(4)]) }),
  properties: z.object({ maxTemperature: layerSchema, minTemperature: layerSchema }),
});

const middleOf = (values: number[]) => (Math.min(...values) + Math.max(...values)) / 2;

/**
 * Periods are given in UTC. Local solar time puts them on the right day in any zone: a daytime
 * period by its start, and a night by its end, as its low comes in the morning.
 */
function byDay({ uom, values }: z.infer<typeof layerSchema>, edge: 'start' | 'end', lon: number) {
  const temps = new Map<Day, number>();
  for (const { validTime, value } of values) {
    if (value === null) continue;
    const day = Math.floor(validTime[edge]!.toMillis() / MS_PER_DAY + lon / 360);
    temps.set(day, uom === 'wmoUnit:degC' ? fahrenheitOf(value) : value);
  }
  return temps;
}

function addForecast(json: unknown, batch: WeatherBatch, { report }: Job): void {
  const { data, error } = gridpointSchema.safeParse(json);
  if (error) {
    const [{ path, message }] = error.issues as [z.core.$ZodIssue];
    const advice = 'Use the raw forecast, from /gridpoints/OFFICE/X,Y.';
    throw new BadValue(`${path.join('.')}: ${message}. ${advice}`);
  }
  const [corners] = data.geometry.coordinates;
  const position = {
    lon: middleOf(corners.map(([lon]) => lon)),
    lat: middleOf(corners.map(([, lat]) => lat)),
  };
  const place = `${position.lat.toFixed(3)},${position.lon.toFixed(3)}`;

  const highs = byDay(data.properties.maxTemperature, 'start', position.lon);
  const lows = byDay(data.properties.minTemperature, 'end', position.lon);
  for (const day of new Set([...highs.keys(), ...lows.keys()])) {
    const [high, low] = [highs.get(day), lows.get(day)];
    if (high === undefined || low === undefined) report.count('Skipped, only a high or a low');
    else batch.add({ place, position, source: 'forecast' }, day, (high + low) / 2);
  }
}

/** Reads the National Weather Service's raw forecast for one grid point. */
export async function readGridpoint(file: string, batch: WeatherBatch, job: Job): Promise<void> {
  const text = await readText(file, job.report);
  try {
    addForecast(JSON.parse(text), batch, job);
  } catch (error) {
    if (error instanceof SyntaxError)
      job.report.problem(file, `This is not JSON. ${error.message}`);
    else if (error instanceof BadValue) job.report.problem(file, error.message);
    else throw error;
  }
}
