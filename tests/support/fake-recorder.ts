export type RecordedCall<Method> = { method: Method; args: unknown[] };

/** What the fakes of the phone share: a record of calls, and failures on demand. */
export function createRecorder<Method extends string>(usualError: (method: Method) => Error) {
  const calls: RecordedCall<Method>[] = [];
  const failures = new Map<Method, Error>();
  return {
    calls,
    /** The arguments of each call of one method. */
    callsTo: (method: Method) =>
      calls.filter((call) => call.method === method).map((call) => call.args),
    failNext: (method: Method, error = usualError(method)) => void failures.set(method, error),
    record(method: Method, ...args: unknown[]) {
      calls.push({ method, args });
      const failure = failures.get(method);
      failures.delete(method);
      if (failure) throw failure;
    },
    clear() {
      calls.length = 0;
      failures.clear();
    },
  };
}
