import { createSelector } from '@reduxjs/toolkit';

import type { AppState } from '@/store/store';
import { selectDeliveries, selectMoment } from '@/store/tank-selectors';
import { costsOf } from '@/tank/costs';

export const selectCosts = createSelector(
  [selectDeliveries, (state: AppState) => selectMoment(state).zone],
  costsOf,
);
