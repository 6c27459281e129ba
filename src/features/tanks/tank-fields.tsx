import { FUELS, type Fuel } from '@contract/fuel';
import type { ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import { FormField, FormSegments } from '@/components/form/form-fields';
import { Chip, ChipStrip } from '@/components/ui/chip';
import { Fold } from '@/components/ui/fold';
import { Column } from '@/components/ui/stacks';
import { FUEL_NAMES, showGallons, showNumber } from '@/lib/wording';

import { DEFAULT_TANK_NAMES, defaultUsableText, type TypedTank } from './tank-form';

export const FUEL_OPTIONS = FUELS.map((value) => ({ value, label: FUEL_NAMES[value] }));

const COMMON_SIZES: Record<Fuel, number[]> = {
  oil: [275, 330, 550, 1000],
  propane: [120, 250, 500, 1000],
  kerosene: [110, 275, 330, 550],
};

const ALERT_OPTIONS = [
  { value: '25', label: '25%' },
  { value: '20', label: '20%' },
  { value: 'custom', label: 'Custom' },
];

/** The fields of a tank, for onboarding, adding and editing alike. */
export function TankFields({ isNew }: { isNew: boolean }): ReactElement {
  const { setValue, control } = useFormContext<TypedTank>();
  const { errors, dirtyFields, isSubmitted } = useFormState({ control });
  const [fuel, alertChoice, capacity] = useWatch({
    control,
    name: ['fuel', 'alertChoice', 'capacity'],
  });

  return (
    <Column gap="md">
      <FormSegments<TypedTank>
        name="fuel"
        label="Fuel"
        options={FUEL_OPTIONS}
        onChosen={(chosen) => {
          if (isNew && !dirtyFields.usable) setValue('usable', defaultUsableText(chosen as Fuel));
        }}
      />
      <Column gap="none">
        <FormField<TypedTank> name="capacity" label="Capacity" suffix="gal" inputMode="decimal" />
        <ChipStrip label="Common sizes">
          {COMMON_SIZES[fuel].map((size) => (
            <Chip
              key={size}
              label={showNumber(size)}
              spoken={showGallons(size)}
              selected={capacity === String(size)}
              onPress={() =>
                setValue('capacity', String(size), {
                  shouldDirty: true,
                  shouldValidate: isSubmitted,
                })
              }
            />
          ))}
        </ChipStrip>
      </Column>
      <FormField<TypedTank>
        name="zip"
        label="ZIP code"
        hint="For local weather and prices."
        inputMode="numeric"
        autoComplete="postal-code"
      />
      <FormSegments<TypedTank> name="alertChoice" label="Alert me at" options={ALERT_OPTIONS} />
      {alertChoice === 'custom' && (
        <FormField<TypedTank>
          name="customPct"
          label="Custom alert level"
          hint="From 5% to 50%."
          suffix="%"
          inputMode="decimal"
        />
      )}
      {isNew && (
        <FormField<TypedTank>
          name="level"
          label="Level now (optional)"
          hint="Half a tank is 50%, a quarter 25%."
          suffix="%"
          inputMode="decimal"
        />
      )}
      <Fold
        label="Name, usable fraction and lead time"
        startOpen={!isNew}
        held={!!(errors.name ?? errors.usable ?? errors.leadDays)}
      >
        <FormField<TypedTank>
          name="name"
          label="Tank name"
          hint={`Left blank, it is “${DEFAULT_TANK_NAMES[fuel]}”.`}
        />
        <FormField<TypedTank>
          name="usable"
          label="Usable fraction"
          hint="How much of its capacity the tank holds when filled to full."
          suffix="%"
          inputMode="decimal"
        />
        <FormField<TypedTank>
          name="leadDays"
          label="Delivery lead time"
          hint="How long your supplier takes to come."
          suffix="days"
          inputMode="numeric"
        />
      </Fold>
    </Column>
  );
}
