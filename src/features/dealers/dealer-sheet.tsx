import { FUELS, fuelSchema, type Fuel } from '@contract/fuel';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import { FormField } from '@/components/form/form-fields';
import { FormSheet } from '@/components/form/form-sheet';
import { useSavingForm } from '@/components/form/use-saving-form';
import { FieldFrame } from '@/components/ui/field';
import { Missing } from '@/components/ui/missing';
import { RowGroup } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { toast } from '@/components/ui/toast';
import { phoneRule, optionalRule, priceRule, textRule } from '@/lib/form-rules';
import { FUEL_NAMES } from '@/lib/wording';
import { newId } from '@/platform/ids';
import { put, together } from '@/storage/changes';
import type { Dealer } from '@/storage/dealer-records';
import { useAppSelector, useSave } from '@/store/hooks';
import { useOpenedRecord } from '@/store/use-opened-record';
import { nameKey } from '@/tank/costs';

import { putTodaysQuote } from './dealer-changes';

const dealerFormSchema = (others: readonly Dealer[], quotedFuel: Fuel) =>
  z
    .object({
      name: textRule()
        .min(1, 'Enter the dealer’s name.')
        .refine(
          (name) => others.every((other) => nameKey(other.name) !== nameKey(name)),
          'You already have a dealer of this name.',
        ),
      phone: phoneRule({ required: true }),
      fuels: z.array(fuelSchema).min(1, 'Choose at least one fuel.'),
      price: optionalRule(priceRule),
    })
    .refine(({ price, fuels }) => !price || fuels.includes(quotedFuel), {
      path: ['price'],
      message: `Turn on ${FUEL_NAMES[quotedFuel]} below, or leave this blank.`,
    });

type TypedDealer = z.input<ReturnType<typeof dealerFormSchema>>;

/** Adds a dealer, with a first quote for `fuel` if there is one, or edits the one with this id. */
export function DealerSheet({ id, fuel }: { id?: string; fuel?: string }): ReactElement {
  const edited = useOpenedRecord('dealers', id);
  if (id !== undefined && !edited) return <Missing />;
  return <Form edited={edited} fuel={fuelSchema.catch('oil').parse(fuel)} />;
}

function Form({ edited, fuel }: { edited?: Dealer; fuel: Fuel }) {
  const save = useSave();
  const dealers = useAppSelector(({ log }) => log.dealers);
  const [id] = useState(() => edited?.id ?? newId());
  const others = dealers.filter((dealer) => dealer.id !== id);
  const saver = useSavingForm({
    schema: dealerFormSchema(others, fuel),
    defaults: {
      name: edited?.name ?? '',
      phone: edited?.phone ?? '',
      fuels: edited?.fuels ?? [fuel],
      price: '',
    },
    async save({ price: dollars, ...dealer }) {
      await save(
        together(
          put('dealers', { id, ...dealer }),
          !!dollars && putTodaysQuote({ supplierId: id, fuel, dollars }),
        ),
      );
      toast('Dealer saved');
      return true;
    },
  });

  return (
    <FormSheet
      title={edited ? 'Edit Dealer' : 'Add Dealer'}
      subtitle="Kept only on this device"
      saver={saver}
      saveLabel="Save dealer"
    >
      <FormField<TypedDealer> name="name" label="Name" autoCapitalize="words" autoFocus={!edited} />
      <FormField<TypedDealer> name="phone" label="Phone" inputMode="tel" autoComplete="off" />
      {!edited && (
        <FormField<TypedDealer>
          name="price"
          label="Today’s quote"
          hint={`Optional. Their price for ${FUEL_NAMES[fuel].toLowerCase()}.`}
          prefix="$"
          suffix="/gal"
          inputMode="decimal"
        />
      )}
      <FuelSwitches />
    </FormSheet>
  );
}

function FuelSwitches() {
  const { field, fieldState } = useController<TypedDealer, 'fuels'>({ name: 'fuels' });
  const isOn = (fuel: Fuel) => field.value.includes(fuel);
  return (
    <FieldFrame label="Delivers" error={fieldState.error?.message}>
      <RowGroup>
        {FUELS.map((fuel) => (
          <SwitchRow
            key={fuel}
            title={FUEL_NAMES[fuel]}
            on={isOn(fuel)}
            onChange={(on) =>
              field.onChange(FUELS.filter((one) => (one === fuel ? on : isOn(one))))
            }
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}
