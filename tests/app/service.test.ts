import { openURL } from 'expo-linking';

import {
  doesNotSee,
  field,
  launch,
  pathname,
  pickDate,
  restart,
  sees,
  stored,
  swipe,
  tap,
  type,
} from '../support/app';
import { everyKind } from '../support/every-kind';
import { fakeStorage } from '../support/fake-storage';
import { aTank, instant } from '../support/records';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

test('a maintenance record is added, edited and deleted', async () => {
  await launch({ contacts: everyKind().contacts }, '/service');
  sees('No maintenance yet');
  await tap('Add maintenance');
  await tap('Nozzle');
  await pickDate('2027-01-02', 'Date');
  await type('Cost (optional)', '$1,189.5');
  await tap('Pat Example');
  await type('Notes (optional)', 'New 0.75 nozzle');
  await tap('Save record');
  expect(stored().maintenance).toMatchObject([
    {
      type: 'nozzle',
      date: instant('2027-01-02'),
      costCents: 118_950,
      contactId: 'c1',
      tankId: 'tank-1',
    },
  ]);

  await restart('/service');
  ['$1,189.50', 'Jan 2 · Pat Example', 'New 0.75 nozzle'].forEach(sees);
  await swipe(/Nozzle/, 'edit');
  await type('Cost (optional)', '');
  await tap('Save record');
  expect(stored().maintenance).toMatchObject([{ costCents: null, notes: 'New 0.75 nozzle' }]);

  await swipe(/Nozzle/, 'delete');
  await tap('Delete');
  sees('No maintenance yet');
});

test('bad input is named, and a failed save keeps what was typed', async () => {
  await launch({}, '/maintenance/new');
  await type('Cost (optional)', '-4');
  await pickDate('2027-02-01', 'Date');
  await tap('Save record');
  ['Enter $0 to $1,000,000.', 'This can’t be in the future.'].forEach(sees);

  await type('Cost (optional)', '40');
  await pickDate('2027-01-01', 'Date');
  fakeStorage.stopAfter(0);
  await tap('Save record');
  sees('Not saved');
  expect(field('Cost (optional)')).toHaveDisplayValue('40');
});

test('each tank has its own maintenance', async () => {
  await launch(
    { ...everyKind(), tanks: [aTank(), aTank({ id: 'barn', name: 'Barn' })] },
    '/service',
  );
  sees('Filter');
  await tap('Basement tank');
  await tap('Barn');
  doesNotSee('Filter');
});

test('a contact is checked, added, edited and called', async () => {
  await launch({}, '/service');
  await tap('Contacts');
  await tap('Add contact');
  await type('Phone', '555-0123');
  await tap('Save contact');
  ['Enter a name or a company.', 'Enter a phone number with its area code.'].forEach(sees);
  await type('Company', 'Example Heating');
  await type('Phone', '518 555 0123');
  await tap('Save contact');

  await swipe(/Example Heating.*555-0123/, 'edit');
  await type('Name', 'Pat');
  await tap('Save contact');
  await tap('Call Pat');
  expect(openURL).toHaveBeenCalledWith('tel:+15185550123');
  expect(stored().contacts).toMatchObject([{ name: 'Pat', company: 'Example Heating' }]);
});

test('deleting a contact keeps its maintenance records', async () => {
  await launch(everyKind(), '/service');
  await tap('Contacts');
  await swipe(/Pat Example.*555-0123/, 'edit');
  await tap('Delete contact');
  await tap('Delete');
  expect(pathname()).toBe('/service');
  expect(stored()).toMatchObject({ contacts: [], maintenance: [{ id: 'm1', contactId: null }] });
});
