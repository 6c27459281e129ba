import type { Supplier } from '@contract/suppliers';

import { asSeller } from '@/features/dealers/dealer-changes';
import { suppliersSource } from '@/features/find-fuel/suppliers-source';
import { useAppSelector } from '@/store/hooks';
import { useRemote, type Remote } from '@/store/remote';
import { useOpenedRecord } from '@/store/use-opened-record';
import type { Seller } from '@/tank/ranking';

import { directorySource, supplierDetailSource } from './supplier-sources';

/** The route's parameters. `zip` or `listing` names the cached list that it was opened from. */
export type SupplierLink = { id: string } & Partial<
  Record<'zip' | 'listing' | 'fuel' | 'gallons', string>
>;

export type SellerState = Omit<Remote<Supplier[]>, 'value'> & { seller: Seller | undefined };

/** A dealer from the log, or a supplier from its own reply or its list, whichever is newer. */
export function useSeller({ id, zip, listing }: SupplierLink): SellerState {
  // A dealer's id is never sent to the server, also in the moment after it is deleted.
  const opened = useOpenedRecord('dealers', id);
  const dealer = useAppSelector(({ log }) => log.dealers.find((each) => each.id === id)) ?? opened;
  const { value, ...detail } = useRemote(supplierDetailSource, dealer ? null : id);
  const list = useRemote(
    listing ? directorySource : suppliersSource,
    dealer ? null : (listing ?? zip ?? null),
  );
  if (dealer) return { ...detail, seller: asSeller(dealer) };

  const inFull = value?.find((each) => each.id === id);
  const inList = list.value?.find((each) => each.id === id);
  return inList && (list.fetchedAt ?? 0) > (detail.fetchedAt ?? 0)
    ? { ...detail, fetchedAt: list.fetchedAt, seller: { ...inFull, ...inList } }
    : { ...detail, seller: inFull };
}
