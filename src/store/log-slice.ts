import { createAction, type Reducer } from '@reduxjs/toolkit';

import { EMPTY_LOG, type Log } from '@/storage/log-format';

/** The log as storage now holds it. Nothing reaches the screens before it is stored. */
export const logStored = createAction<{ log: Log; now: number }>('log/stored');

// Changes are plain functions from log to log, so there is nothing here for Immer to draft.
export const logReducer: Reducer<Log> = (log = EMPTY_LOG, action) =>
  logStored.match(action) ? action.payload.log : log;
