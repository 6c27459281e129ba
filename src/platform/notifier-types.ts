export type AlertText = { title: string; body: string };

export type PendingAlert = AlertText & { id: string; at: number };

export type AlertPermission = {
  status: 'granted' | 'undetermined' | 'denied';
  /** Whether asking would show the system's prompt. If not, only Settings can allow alerts. */
  canAskAgain: boolean;
};

/** Local alerts. An id is `TANKID:kind`. */
export type Notifier = {
  /** False where alerts can show only while the app is open. */
  readonly worksWhenClosed: boolean;
  /** Replaces any pending alert of the same id. The date must be in the future. */
  schedule(id: string, date: Date, text: AlertText): Promise<void>;
  /** Shows an alert now, in place of any pending alert of the same id. */
  present(id: string, text: AlertText): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(tankId: string): Promise<void>;
  /** What the system holds, soonest first. */
  pending(): Promise<PendingAlert[]>;
  permission(): Promise<AlertPermission>;
  requestPermission(): Promise<AlertPermission>;
  openSystemSettings(): Promise<void>;
  /** Reports each tap once, the one that started the app included. Returns the unsubscriber. */
  onOpen(listener: (tankId: string) => void): () => void;
};
