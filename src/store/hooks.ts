import { useCallback } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import type { Change } from '@/storage/log-format';

import { save } from './log-actions';
import type { AppState, AppStore } from './store';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** Stores a change. The promise resolves once it is safe, and rejects with a Problem. */
export function useSave(): (change: Change) => Promise<void> {
  const dispatch = useAppDispatch();
  return useCallback((change) => dispatch(save(change)), [dispatch]);
}
