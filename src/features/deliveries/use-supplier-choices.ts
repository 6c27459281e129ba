import { useMemo } from 'react';

import { suppliersSource } from '@/features/find-fuel/suppliers-source';
import { useAppSelector } from '@/store/hooks';
import { useRemote } from '@/store/remote';
import { nameKey } from '@/tank/costs';
import type { Ledger } from '@/tank/ledger';

/** Earlier suppliers are drawn from this many of the latest entries. */
const RECENT_ENTRIES = 400;

export type SupplierChoice = { id: string | null; name: string; sample?: boolean };

/** Earlier suppliers, latest first, then the user's own dealers and those listed for the ZIP. */
export function useSupplierChoices({ tank, entries }: Ledger): SupplierChoice[] {
  const dealers = useAppSelector(({ log }) => log.dealers);
  const listed = useRemote(suppliersSource, tank.zip).value;

  return useMemo(() => {
    const earlier = entries
      .slice(-RECENT_ENTRIES)
      .reverse()
      .flatMap((entry) =>
        entry.kind === 'delivery' && entry.delivery.supplierName
          ? { id: entry.delivery.supplierId, name: entry.delivery.supplierName }
          : [],
      );
    const sells = ({ fuels }: { fuels: string[] }) => fuels.includes(tank.fuel);
    const all: SupplierChoice[] = [
      ...earlier,
      ...dealers.filter(sells).map(({ name }) => ({ id: null, name })),
      ...(listed ?? []).filter(sells).map(({ id, name, sample }) => ({ id, name, sample })),
    ];
    // A name keeps its first place, and takes the directory's id where the directory has one.
    const byName = new Map<string, SupplierChoice>();
    for (const choice of all) {
      const key = nameKey(choice.name);
      const first = byName.get(key);
      if (!first || choice.id) byName.set(key, { ...choice, name: first?.name ?? choice.name });
    }
    return [...byName.values()];
  }, [entries, dealers, listed, tank.fuel]);
}
