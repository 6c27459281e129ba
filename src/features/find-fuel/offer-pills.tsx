import type { Day } from '@contract/days';
import type { ReactElement } from 'react';

import { Pill } from '@/components/ui/pill';
import type { OrderPrice, Seller } from '@/tank/ranking';

import { showPriceDay } from './price-words';

type Props = { seller: Seller; price: OrderPrice | null; today: Day };

/** Where a price comes from and how old it is, wherever one shows. */
export function OfferPills({ seller, price, today }: Props): ReactElement {
  const priceDay = price && showPriceDay(price, today);
  const isVerified = price ? price.verified : seller.verified && !seller.sample;
  return (
    <>
      {seller.sample && <Pill label="Sample" tone="warning" icon="flask-outline" />}
      {price?.source === 'quote' && <Pill label="Your quote" tone="accent" />}
      {seller.own && !price && <Pill label="Your dealer" />}
      {!!priceDay && <Pill label={priceDay} tone="warning" icon="clock-outline" />}
      {seller.cod && <Pill label="COD" />}
      {isVerified && <Pill label="Verified" icon="check-decagram-outline" />}
    </>
  );
}
