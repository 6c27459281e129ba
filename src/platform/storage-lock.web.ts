import { oneAtATime, type Turnstile } from '@/lib/one-at-a-time';

/** A write to localStorage reaches other tabs a moment later, so the lock outlasts the work. */
const SETTLE_MS = 60;

const inThisTab = oneAtATime();
let release: (() => void) | undefined;
let releaseTimer: ReturnType<typeof setTimeout> | undefined;

const acquire = () =>
  new Promise<() => void>((granted) => {
    // Pages served over plain http from another machine have no lock manager.
    if (!navigator.locks) return granted(() => undefined);
    void navigator.locks.request('tank-log', () => new Promise<void>((done) => granted(done)));
  });

/** Keeps every other tab out of storage while the work runs. */
export const withStorageLock: Turnstile = (work) =>
  inThisTab(async () => {
    clearTimeout(releaseTimer);
    release ??= await acquire();
    try {
      return await work();
    } finally {
      releaseTimer = setTimeout(() => {
        release?.();
        release = undefined;
      }, SETTLE_MS);
    }
  });
