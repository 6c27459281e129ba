import { useState } from 'react';

import { useAppSelector } from '@/store/hooks';
import { selectTank, useActiveTank } from '@/store/tank-selectors';
import type { Tank } from '@/tank/records';

/** The tank that an entry sheet saves to. A tapped alert cannot swap it under what was typed. */
export function useEntryTank(editedTankId: string | undefined): Tank {
  const active = useActiveTank();
  const [tankId] = useState(editedTankId ?? active.id);
  return useAppSelector((state) => selectTank(state, tankId)) ?? active;
}
