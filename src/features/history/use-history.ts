import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { useAppSelector, useAppStore } from '@/store/hooks';
import { useActiveTank } from '@/store/tank-selectors';
import type { Season } from '@/tank/seasons';

import { selectHistory, type History } from './select-history';

/** While History is hidden or covered it keeps what it last showed, so that a save costs it nothing. */
export function useHistory(): { history: History; chooseSeason: (season: Season | null) => void } {
  const tank = useActiveTank();
  const store = useAppStore();
  const isShowing = useIsFocused();
  const [season, chooseSeason] = useState<Season | null>(null);
  const live = useAppSelector((state) => (isShowing ? selectHistory(state, tank, season) : null));
  const [history, hold] = useState(() => selectHistory(store.getState(), tank, season));
  if (live && live !== history) hold(live);
  return { history, chooseSeason };
}
