import { isWebsite } from '@contract/links';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState, Waiting } from '@/components/ui/empty-state';
import { Page } from '@/components/ui/page';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Segments } from '@/components/ui/segments';
import { Inline } from '@/components/ui/stacks';
import { toastProblem } from '@/components/ui/toast';
import { DealerActions } from '@/features/dealers/dealer-actions';
import { FailureBanner, SampleBanner, Unreachable } from '@/features/find-fuel/list-notices';
import { FUEL_OPTIONS } from '@/features/tanks/tank-fields';
import { showWhen } from '@/lib/wording';
import { openWebsite } from '@/platform/links';
import type { Seller } from '@/tank/ranking';

import { callSeller, canCall } from './call-button';
import { PriceHero, PriceHistory, PriceTiers } from './price-cards';
import { ContactRows, PastDeliveries, QuoteRow } from './supplier-rows';
import { useSeller, type SellerState, type SupplierLink } from './use-seller';
import { useSupplierScreen } from './use-supplier-screen';

export function SupplierScreen({ link }: { link: SupplierLink }): ReactElement {
  const { seller, ...call } = useSeller(link);
  if (seller) return <Details seller={seller} call={call} link={link} />;
  return (
    <Page title="Supplier">
      {call.loading ? (
        <Waiting text="Looking up this supplier…" />
      ) : call.failure ? (
        <Unreachable title="Supplier not loaded" failure={call.failure} retry={call.reload} />
      ) : (
        <EmptyState
          icon="store-off-outline"
          title="This supplier is not listed"
          text="It may have left the directory. Go back to see who else delivers."
        />
      )}
    </Page>
  );
}

function footerFor(seller: Seller) {
  const site = seller.web && isWebsite(seller.web) ? seller.web : null;
  if (!site && !canCall(seller)) return null;
  return (
    <Inline wrap>
      {canCall(seller) && (
        <Button grow icon="phone" label="Call" onPress={() => callSeller(seller)} />
      )}
      {!!site && (
        <Button
          grow
          look="outline"
          icon="open-in-new"
          label="Open website"
          onPress={() => openWebsite(site).catch(toastProblem)}
        />
      )}
    </Inline>
  );
}

type Props = { seller: Seller; call: Omit<SellerState, 'seller'>; link: SupplierLink };

function Details({ seller, call: { failure, fetchedAt, reload }, link }: Props) {
  const { order, offer, quote, moment, deliveries, ...act } = useSupplierScreen(seller, link);
  const fuels = FUEL_OPTIONS.filter(({ value }) => seller.fuels.includes(value));
  return (
    <Page title={seller.name} footer={footerFor(seller)}>
      {failure && fetchedAt !== undefined && (
        <FailureBanner
          failure={failure}
          shown={`Showing details as of ${showWhen(fetchedAt, moment)}.`}
          retry={reload}
        />
      )}
      {seller.sample && <SampleBanner />}
      {fuels.length > 1 && (
        <Segments label="Fuel" options={fuels} value={order.fuel} onChange={act.setFuel} />
      )}
      <PriceHero offer={offer} order={order} />
      <RowGroup>
        {quote && (
          <QuoteRow quote={quote} today={order.today} onRemove={() => act.removeQuote(quote)} />
        )}
        <Row chevron icon="tag-plus-outline" title="Note a quote" onPress={act.noteQuote} />
        {act.logDelivery && (
          <Row chevron icon="tanker-truck" title="Log a delivery" onPress={act.logDelivery} />
        )}
        {seller.offersService && !act.isContact && (
          <Row icon="wrench-outline" title="Save as technician contact" onPress={act.saveContact} />
        )}
        {act.isContact && <Row icon="check" tone="good" title="In your technician contacts" />}
      </RowGroup>
      <PriceTiers seller={seller} order={order} />
      <PriceHistory seller={seller} order={order} />
      <ContactRows seller={seller} />
      <PastDeliveries deliveries={deliveries} moment={moment} />
      {seller.own && <DealerActions id={seller.id} name={seller.name} />}
    </Page>
  );
}
