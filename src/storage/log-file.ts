import { withStorageLock } from '@/platform/storage-lock';

import { CHUNK_PREFIX, discard, keysUnder } from './key-values';
import type { Change, Log } from './log-format';
import { refuseUnreadable, refuseOverLimits } from './log-guards';
import { readIndexText, readSnapshot, writeSnapshot, type Snapshot } from './snapshot';

export type LogFile = {
  /** The stored log, and the same object as last time if nobody has changed it. */
  read(): Promise<Log>;
  /** Applies a change to the stored log, all or nothing. */
  commit(change: Change): Promise<Log>;
};

/** Several of these may be open at once: one for each browser tab, or for the background task. */
export function openLogFile(): LogFile {
  let known: Snapshot | undefined;

  async function latest(): Promise<Snapshot> {
    const indexText = await readIndexText();
    if (known?.indexText === indexText) return known;
    known = await readSnapshot(indexText);
    const inUse = new Set(known.keys);
    const stored = await keysUnder(CHUNK_PREFIX);
    await discard(stored.filter((key) => !inUse.has(key)));
    return known;
  }

  return {
    read: () => withStorageLock(async () => (await latest()).log),
    commit: (change) =>
      withStorageLock(async () => {
        const before = await latest();
        const log = change(before.log);
        if (log === before.log) return log;
        refuseOverLimits(log, before.log);
        refuseUnreadable(log, before.log);
        known = await writeSnapshot(log, before);
        return log;
      }),
  };
}
