import { AppState as Lifecycle } from 'react-native';

import { CallFailure } from '@/api/call-failure';
import { backend } from '@/api/client';
import { catchUp, saveQuietly } from '@/store/log-actions';
import { watch, type AppStore } from '@/store/store';

import { queuedIn, settleShare, shareOf } from './share-queue';

const FIRST_WAIT_MS = 30_000;
const LONGEST_WAIT_MS = 60 * 60_000;
const LONGEST_ASKED_WAIT_MS = 24 * LONGEST_WAIT_MS;

/** Refusals of the share itself. Any other may come from a proxy or a passing fault. */
const FINAL_STATUSES = [400, 413, 422];

/** Doubles with each failure, and is spread so that phones do not all come back at once. */
const backoffMs = (failures: number) =>
  Math.min(FIRST_WAIT_MS * 2 ** failures, LONGEST_WAIT_MS) * (1 + Math.random() / 4);

async function sendOldest({ dispatch, getState }: AppStore, signal: AbortSignal): Promise<void> {
  // Another tab may have turned sharing off since this store last looked.
  await dispatch(catchUp());
  const { log } = getState();
  const [delivery] = queuedIn(log);
  const { deviceShareId } = log.settings;
  if (!delivery || !deviceShareId || signal.aborted) return;

  const share = shareOf(log, delivery);
  const isTaken =
    share &&
    (await backend.share(share, deviceShareId, signal).then(
      () => true,
      (failure: CallFailure) =>
        !FINAL_STATUSES.includes(failure.status ?? 0) && Promise.reject(failure),
    ));
  await dispatch(saveQuietly(settleShare(delivery.id, share, isTaken ? 'sent' : 'no')));
}

/** Sends queued shares one at a time while the app runs. Returns the way to stop. */
export function startShareSender(store: AppStore): () => void {
  let sending: AbortController | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let askedToWaitUntil = 0;
  let isStopped = false;

  function tryAgainIn(ms: number) {
    clearTimeout(timer);
    timer = setTimeout(
      () => {
        timer = undefined;
        void sendNext();
      },
      Math.max(ms, askedToWaitUntil - Date.now()),
    );
  }

  async function sendNext() {
    const { log } = store.getState();
    if (isStopped || sending || timer !== undefined) return;
    if (!log.settings.deviceShareId || queuedIn(log).length === 0) return;
    const { signal } = (sending = new AbortController());
    try {
      await sendOldest(store, signal);
      failures = 0;
    } catch (error) {
      const asked = (error instanceof CallFailure && error.retryAfterMs) || 0;
      askedToWaitUntil = Date.now() + Math.min(asked, LONGEST_ASKED_WAIT_MS);
      if (!signal.aborted) tryAgainIn(backoffMs(failures++));
    }
    sending = undefined;
    void sendNext();
  }

  const lifecycle = Lifecycle.addEventListener('change', (status) => {
    if (status === 'active' && timer !== undefined) tryAgainIn(0);
  });
  const stops = [
    watch(
      store,
      ({ log }) => [log.settings.deviceShareId],
      () => sending?.abort(),
    ),
    watch(
      store,
      ({ log }) => [log.deliveries],
      () => void sendNext(),
    ),
  ];

  return () => {
    isStopped = true;
    sending?.abort();
    clearTimeout(timer);
    lifecycle.remove();
    stops.forEach((stop) => stop());
  };
}
