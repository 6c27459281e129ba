import type { PendingAlert } from './notifier-types';

export const tankOfAlert = (id: string): string => id.replace(/:.*/s, '');

export const soonestFirst = (alerts: Iterable<PendingAlert>): PendingAlert[] =>
  [...alerts].sort((a, b) => a.at - b.at);

/** iOS rejects a past date and Android drops it silently, so every notifier refuses it alike. */
export function futureInstant(date: Date): number {
  const at = date.getTime();
  if (at > Date.now()) return at;
  throw new RangeError('An alert must be scheduled for a time in the future.');
}
