import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { openLogFile, type LogFile } from '@/storage/log-file';

import { logReducer } from './log-slice';
import { remoteReducer } from './remote-slice';
import { sessionReducer } from './session-slice';

const reducer = combineReducers({
  log: logReducer,
  session: sessionReducer,
  remote: remoteReducer,
});

export type AppState = ReturnType<typeof reducer>;
export type Thunk<T = void> = ThunkAction<T, AppState, LogFile, UnknownAction>;

export const createAppStore = () =>
  configureStore({
    reducer,
    // The log stays on the device, so no browser extension is invited to read it.
    devTools: false,
    // The development checks would walk every entry on every action.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: openLogFile() },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

export type AppStore = ReturnType<typeof createAppStore>;

/** Calls `react` now, and again whenever one of the picked values changes. Returns the way to stop. */
export function watch(
  store: AppStore,
  pick: (state: AppState) => readonly unknown[],
  react: () => void,
): () => void {
  let seen = pick(store.getState());
  const stop = store.subscribe(() => {
    const values = pick(store.getState());
    if (values.length === seen.length && values.every((value, at) => value === seen[at])) return;
    seen = values;
    react();
  });
  react();
  return stop;
}
