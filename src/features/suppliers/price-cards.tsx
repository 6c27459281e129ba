import { dayOfDate } from '@contract/days';
import { HEADLINE_GALLONS, isPriceCurrent } from '@contract/prices';
import type { ReactElement } from 'react';

import { dayTicks, roundTicks } from '@/components/chart/axes';
import { LineChart } from '@/components/chart/line-chart';
import { Card } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { Column, Inline } from '@/components/ui/stacks';
import { Text } from '@/components/ui/text';
import { OfferPills } from '@/features/find-fuel/offer-pills';
import { CALL_FOR_PRICE, showOrderTotal } from '@/features/find-fuel/price-words';
import { showPrice } from '@/lib/money';
import { FUEL_NAMES, showDay, showGallons } from '@/lib/wording';
import {
  exactDollars,
  listedPrice,
  priceSteps,
  type Offer,
  type Order,
  type Seller,
} from '@/tank/ranking';

function heroWords(offer: Offer, { gallons }: Order) {
  if (offer.standing === 'unpriced') return {};
  if (offer.standing === 'minimum') {
    const least = showGallons(offer.minGallons, 1);
    return { note: `Minimum order ${least}, so no price for ${showGallons(gallons, 1)}.` };
  }
  const { dollars } = offer.price;
  return offer.standing === 'lapsed'
    ? { note: `The last price seen, ${showPrice(dollars)}, is out of date.` }
    : { figure: showPrice(dollars), note: showOrderTotal(gallons, dollars) };
}

export function PriceHero({ offer, order }: { offer: Offer; order: Order }): ReactElement {
  const { seller, price } = offer;
  const { figure, note } = heroWords(offer, order);
  const kind = price?.source === 'sample' ? 'sample price' : 'price';
  return (
    <Card label={`${FUEL_NAMES[order.fuel]} ${kind}`}>
      <Column gap="none">
        {figure ? (
          <Text variant="hero">
            {figure}
            <Text variant="small"> /gal</Text>
          </Text>
        ) : (
          <Text variant="title">{CALL_FOR_PRICE}</Text>
        )}
        {!!note && <Text ink="secondary">{note}</Text>}
      </Column>
      <Inline wrap gap="xs">
        <OfferPills seller={seller} price={price} today={order.today} />
        {seller.fuels.map((fuel) => (
          <Pill key={fuel} label={FUEL_NAMES[fuel]} tone="accent" />
        ))}
      </Inline>
      {seller.cod && <Text variant="small">COD means cash on delivery.</Text>}
    </Card>
  );
}

type Props = { seller: Seller; order: Order };

export function PriceTiers({ seller, order: { fuel, today } }: Props): ReactElement | null {
  const price = listedPrice(seller, fuel);
  if (!price || !isPriceCurrent(price.date, today)) return null;
  const day = dayOfDate(price.date);
  return (
    <Card
      label={`${seller.sample ? 'Sample' : 'Posted'} price by order size`}
      aside={day !== today && <Pill label={showDay(day, today)} tone="warning" />}
    >
      {priceSteps(seller, price).map(({ minGallons, dollars }, index, steps) => (
        <Inline key={minGallons} accessible spread wrap>
          <Text>{sizeWords(minGallons, steps[index + 1]?.minGallons)}</Text>
          <Text variant="strong">{showPrice(dollars)}</Text>
        </Inline>
      ))}
    </Card>
  );
}

function sizeWords(least: number, next: number | undefined) {
  if (least > 0) return `${showGallons(least, 1)} or more`;
  return next === undefined ? 'Any order' : `Under ${showGallons(next, 1)}`;
}

export function PriceHistory({ seller, order: { fuel, today } }: Props): ReactElement | null {
  if (!seller.history) return null;
  const label = seller.sample ? 'Sample price history' : 'Price history';
  const points = seller.history
    .filter((price) => price.fuel === fuel)
    .map((price) => ({ x: dayOfDate(price.date), y: Number(exactDollars(price)) }));
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || first === last) {
    return (
      <Card label={label}>
        <Text variant="small">Too few prices have been posted to draw a chart.</Text>
      </Card>
    );
  }
  const prices = points.map(({ y }) => y);
  const [low, high] = [Math.min(...prices), Math.max(...prices)];
  const range = low === high ? showPrice(low) : `${showPrice(low)} to ${showPrice(high)}`;
  const summary = `${range} since ${showDay(first.x, today)}`;
  return (
    <Card label={label}>
      <Text variant="small">{`${summary}, for orders near ${showGallons(HEADLINE_GALLONS)}.`}</Text>
      <LineChart
        summary={`${label}: ${summary}.`}
        xTicks={dayTicks(first.x, last.x, today)}
        yTicks={roundTicks(low, high, showPrice)}
        series={[{ look: 'area', tone: 'accent', points }]}
        readout={{ points, describe: ({ x, y }) => `${showDay(x, today)}: ${showPrice(y)}` }}
      />
    </Card>
  );
}
