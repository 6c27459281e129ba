import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CallFailure } from '@/api/call-failure';
import type { Copy } from '@/storage/caches';

export type FailureKind = CallFailure['kind'];

/** What is known of one call with one set of arguments. A failure leaves the copy alone. */
export type Slot = { copy?: Copy; loading?: boolean; failure?: FailureKind };

const slice = createSlice({
  name: 'remote',
  initialState: {} as Record<string, Slot | undefined>,
  reducers: {
    cachesRead(slots, { payload }: PayloadAction<Record<string, Copy>>) {
      for (const [key, copy] of Object.entries(payload)) {
        const slot = (slots[key] ??= {});
        if (copy.fetchedAt > (slot.copy?.fetchedAt ?? -1)) slot.copy = copy;
      }
    },
    fetchStarted(slots, { payload: key }: PayloadAction<string>) {
      (slots[key] ??= {}).loading = true;
    },
    fetchLanded(slots, { payload }: PayloadAction<{ key: string; copy: Copy; evicted: string[] }>) {
      slots[payload.key] = { copy: payload.copy };
      for (const key of payload.evicted) delete slots[key];
    },
    fetchFailed(slots, { payload }: PayloadAction<{ key: string; failure: FailureKind }>) {
      Object.assign((slots[payload.key] ??= {}), { loading: false, failure: payload.failure });
    },
  },
});

export const remoteReducer = slice.reducer;
export const { cachesRead, fetchStarted, fetchLanded, fetchFailed } = slice.actions;
