import { toE164 } from '@contract/links';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/button';
import { toastProblem } from '@/components/ui/toast';
import { callPhone } from '@/platform/links';
import type { Seller } from '@/tank/ranking';

export const canCall = ({ phone }: Seller): boolean => !!phone && toE164(phone) !== null;

export const callSeller = ({ phone }: Seller): void =>
  void callPhone(phone ?? '').catch(toastProblem);

/** The phone at the end of a row. */
export function CallButton({ seller }: { seller: Seller }): ReactElement | null {
  if (!canCall(seller)) return null;
  return (
    <IconButton
      icon="phone-outline"
      ink="accent"
      label={`Call ${seller.name}`}
      onPress={() => callSeller(seller)}
    />
  );
}
