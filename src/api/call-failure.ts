const MESSAGES = {
  'no-server': 'This build has no server address.',
  offline: 'The server could not be reached.',
  timeout: 'The server took too long to answer.',
  refused: 'The server refused the call.',
  nonsense: 'The server’s answer could not be read.',
  aborted: 'The call was cancelled.',
} as const;

type FailureKind = keyof typeof MESSAGES;
type FailureDetails = { status?: number; retryAfterMs?: number; cause?: unknown };

/** The one error with which a call to the backend rejects. */
export class CallFailure extends Error {
  readonly kind: FailureKind;
  /** The HTTP status of a refusal. */
  readonly status?: number;
  /** How long the server asked to be left alone. */
  readonly retryAfterMs?: number;

  constructor(kind: FailureKind, { status, retryAfterMs, cause }: FailureDetails = {}) {
    super(MESSAGES[kind], { cause });
    this.name = 'CallFailure';
    this.kind = kind;
    this.status = status;
    this.retryAfterMs = retryAfterMs;
  }
}
