import { MS_PER_DAY, type Day } from '@contract/days';

/** A heating season runs from July to June and is known by the year in which it starts. */
export type Season = number;

const JULY = 6;

export function seasonOf(day: Day): Season {
  const date = new Date(day * MS_PER_DAY);
  return date.getUTCFullYear() - (date.getUTCMonth() < JULY ? 1 : 0);
}

/** July 1 and June 30, both inside the season. */
export const seasonDays = (season: Season): { first: Day; last: Day } => ({
  first: Date.UTC(season, JULY, 1) / MS_PER_DAY,
  last: Date.UTC(season + 1, JULY, 0) / MS_PER_DAY,
});

/** "2026–27" */
export const seasonLabel = (season: Season): string => `${season}–${String(season + 1).slice(-2)}`;
