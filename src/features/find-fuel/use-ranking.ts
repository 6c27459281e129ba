import type { Fuel } from '@contract/fuel';
import { useMemo } from 'react';

import { asSeller } from '@/features/dealers/dealer-changes';
import { useAppSelector } from '@/store/hooks';
import { useRemote } from '@/store/remote';
import { selectToday } from '@/store/tank-selectors';
import { rankOffers } from '@/tank/ranking';

import { suppliersSource } from './suppliers-source';

/** The suppliers listed for a ZIP and the user's own dealers, ranked for one order. */
export function useRanking(zip: string | null, fuel: Fuel, gallons: number) {
  const { value: listed, fetchedAt: lastSupplierSync, ...call } = useRemote(suppliersSource, zip);
  const dealers = useAppSelector(({ log }) => log.dealers);
  const quotes = useAppSelector(({ log }) => log.quotes);
  const today = useAppSelector(selectToday);
  const ranking = useMemo(
    () =>
      rankOffers([...(listed ?? []), ...dealers.map(asSeller)], quotes, { fuel, gallons, today }),
    [listed, dealers, quotes, fuel, gallons, today],
  );
  return { ...ranking, ...call, listed, lastSupplierSync, today };
}
