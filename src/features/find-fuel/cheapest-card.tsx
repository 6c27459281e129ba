import type { Day } from '@contract/days';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Inline } from '@/components/ui/stacks';
import { Text } from '@/components/ui/text';
import { callSeller, canCall } from '@/features/suppliers/call-button';
import type { Moment } from '@/lib/local-time';
import { showCents, showPrice } from '@/lib/money';
import { showDate } from '@/lib/wording';
import { savingCents, type PricedOffer, type Ranking } from '@/tank/ranking';

import { OfferPills } from './offer-pills';
import { showComparison, showOrderTotal } from './price-words';
import type { PaidPrice } from './use-find-fuel';

type Props = {
  offer: PricedOffer;
  median: Ranking['median'];
  paid: PaidPrice | null;
  gallons: number;
  today: Day;
  moment: Moment;
  onOpen: () => void;
};

function comparisons({ offer: { price }, median, paid, gallons, moment }: Props): string[] {
  const isSample = price.source === 'sample';
  const lines = [];
  const saving = median ? savingCents(gallons, price.dollars, median.dollars) : 0;
  if (median && saving > 0) {
    const name = isSample ? 'sample median' : 'median';
    lines.push(`Saves ${showCents(saving)} against the ${name} of ${showPrice(median.dollars)}.`);
  }
  if (paid) {
    lines.push(
      `This ${isSample ? 'sample price' : 'price'} is ${showComparison(price.dollars, paid.dollars)} ` +
        `your last (${showPrice(paid.dollars)} on ${showDate(paid.at, moment)}).`,
    );
  }
  return lines;
}

export function CheapestCard(props: Props): ReactElement {
  const { offer, gallons, today, onOpen } = props;
  const { seller, price } = offer;
  const lines = comparisons(props);
  return (
    <Card tone="good" label={price.source === 'sample' ? 'Lowest sample price' : 'Lowest price'}>
      <Column gap="xs">
        <Text variant="section">{seller.name}</Text>
        <Inline spread wrap gap="xs">
          <Text variant="figure">
            {showPrice(price.dollars)}
            <Text variant="small"> /gal</Text>
          </Text>
          <Text variant="strong">{showOrderTotal(gallons, price.dollars)}</Text>
        </Inline>
        <Inline wrap gap="xs">
          <OfferPills seller={seller} price={price} today={today} />
        </Inline>
      </Column>
      <Inline wrap>
        {canCall(seller) && (
          <Button
            grow
            look="good"
            icon="phone"
            label="Call"
            spoken={`Call ${seller.name}`}
            onPress={() => callSeller(seller)}
          />
        )}
        <Button
          grow
          look="outline"
          label="Details"
          spoken={`Details of ${seller.name}`}
          onPress={onOpen}
        />
      </Inline>
      {lines.length > 0 && (
        <Column gap="none">
          {lines.map((line) => (
            <Text key={line} variant="small" ink="text">
              {line}
            </Text>
          ))}
        </Column>
      )}
    </Card>
  );
}
