export type Turnstile = <T>(work: () => Promise<T>) => Promise<T>;

/** Runs the work given to it in order, each piece after the one before has settled. */
export function oneAtATime(): Turnstile {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };
}
