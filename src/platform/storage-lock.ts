import { oneAtATime, type Turnstile } from '@/lib/one-at-a-time';

/** The screens and the background task share one JavaScript runtime, and so this lock. */
export const withStorageLock: Turnstile = oneAtATime();
