import { screen } from '@testing-library/react-native';

import {
  doesNotSee,
  field,
  launch,
  pathname,
  pickDate,
  restart,
  sees,
  setClock,
  stored,
  tap,
  type,
} from '../support/app';
import { edges } from '../support/app-edges';
import { aReading } from '../support/records';

async function addReading(percent: string, when?: string) {
  await tap('Add Reading');
  await tap('Percent');
  await type('Level', percent);
  if (when) await pickDate(when);
  await tap(/^Save reading/);
}

test('acceptance 1: a fresh install is set up with a 275-gallon oil tank', async () => {
  await launch();
  expect(pathname()).toBe('/onboarding');
  await tap('Heating oil');
  await type('Capacity', '275');
  await type('ZIP code', '12203');
  await tap('Save tank');

  expect(pathname()).toBe('/');
  sees('Oil tank');
  sees('Heating oil · 275 gal');
  sees('Add another reading to start forecasting.');
  expect(stored().tanks).toMatchObject([
    { fuel: 'oil', capacityGal: 275, usableFraction: 1, zip: '12203', alertPct: 25 },
  ]);

  await restart();
  sees('Oil tank');
});

test.each([
  ['January', '2027-01-05', '2027-01-15', 28, /^\w{3}, (Feb|Mar) \d+$/],
  ['July', '2027-07-05', '2027-07-15', 74, /^\w{3}, (Aug|Sep|Oct) \d+$/],
])(
  'acceptance 2: 80%% then 70%% ten days later gives a date at low confidence in %s',
  async (_month, first, second, tempF, date) => {
    setClock(second, 13);
    edges.backend.addWeather('12203', tempF);
    await launch({});
    edges.backend.behave('offline');
    await restart();

    await addReading('80', first);
    sees('Add another reading to start forecasting.');
    await addReading('70%');

    sees('70%');
    sees('Low confidence');
    sees('Reaches 25%');
    sees(date);
    doesNotSee('Add another reading to start forecasting.');
    doesNotSee('Using typical weather.');
  },
);

test('acceptance 3: 150 gallons on top of 100 start the estimate at 250', async () => {
  await launch({ readings: [aReading('2026-12-27', 140), aReading(Date.now(), 100)] });
  await tap('Add Delivery');
  await type('Gallons', '150');
  await type('Price per gallon', '$3.499');
  sees('Total $524.85 · level 100 to 250 gal');
  await tap('Save delivery · $524.85');

  expect(pathname()).toBe('/');
  sees('250 of 275 gal');
  expect(screen.getByText('Daily burn').parent).toHaveTextContent(/burn[1-9](\.\d)? gal/);
});

test('acceptance 4: 75% the day after 70% is blocked with the missing-delivery prompt', async () => {
  await launch({ readings: [aReading('2027-01-05', 192.5, { inputMode: 'pct' })] });
  await addReading('75');
  sees('Check reading or missing delivery.');

  await tap('Change this reading');
  expect(pathname()).toBe('/readings/new');
  expect(field('Level')).toHaveDisplayValue('75');
  sees('Check reading or missing delivery.');
  expect(stored().readings).toHaveLength(1);
});

test('each onboarding error stands beside its field, and nothing is saved', async () => {
  await launch();
  await type('Capacity', '40');
  await type('ZIP code', '1220');
  await type('Level now (optional)', '7,5');
  await tap('Custom');
  await type('Custom alert level', '60');
  await tap('Save tank');

  sees('Capacity must be 50–5,000 gallons.');
  sees('ZIP must be 5 digits.');
  sees('Use a point for decimals, as in 3.49.');
  sees('Enter 5% to 50%.');

  await type('ZIP code', '00012');
  sees('No weather is known for this ZIP. Check it.');
  expect(stored().tanks).toEqual([]);
});

test('propane starts at nine tenths usable, and fields take what people type', async () => {
  await launch();
  await tap('Propane');
  await type('Capacity', '1,000');
  await type('ZIP code', ' 99701 ');
  await tap('Custom');
  await type('Custom alert level', '30%');
  await type('Level now (optional)', '70%');
  await tap('Save tank');

  sees('700 of 1,000 gal');
  expect(stored().tanks).toMatchObject([
    { name: 'Propane tank', usableFraction: 0.9, zip: '99701', alertPct: 30 },
  ]);
});
