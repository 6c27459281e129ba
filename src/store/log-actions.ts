import { readCaches, writeCache } from '@/storage/caches';
import { parseJson } from '@/storage/key-values';
import type { Change } from '@/storage/log-format';

import { logStored } from './log-slice';
import { cachesRead } from './remote-slice';
import { tankChosen } from './session-slice';
import type { Thunk } from './store';

const CHOSEN_TANK = 'chosen-tank';

/** Reads the log and the caches, which another tab or the background task may have changed. */
export const loadStored = (): Thunk<Promise<void>> => async (dispatch, getState, file) => {
  const { [CHOSEN_TANK]: chosen, ...copies } = await readCaches();
  const log = await file.read();
  dispatch(logStored({ log, now: Date.now() }));
  dispatch(cachesRead(copies));
  const tankId = parseJson(chosen?.json);
  if (typeof tankId === 'string' && !getState().session.chosenTankId) dispatch(tankChosen(tankId));
};

/** Stores one user action, all or nothing, and only then shows it. Rejects with a Problem. */
export const save =
  (change: Change): Thunk<Promise<void>> =>
  async (dispatch, _getState, file) => {
    const log = await file.commit(change);
    dispatch(logStored({ log, now: Date.now() }));
  };

/** As `save`, for the app's own notes. The clock stays, so that no forecast is worked out again. */
export const saveQuietly =
  (change: Change): Thunk<Promise<void>> =>
  async (dispatch, getState, file) => {
    const log = await file.commit(change);
    dispatch(logStored({ log, now: getState().session.clock.now }));
  };

/** Takes in what another tab or the background task has saved. It writes nothing. */
export const catchUp = (): Thunk<Promise<void>> => saveQuietly((log) => log);

export const chooseTank =
  (tankId: string): Thunk =>
  (dispatch) => {
    dispatch(tankChosen(tankId));
    void writeCache(CHOSEN_TANK, { fetchedAt: Date.now(), json: JSON.stringify(tankId) });
  };
