import { listRebookChanges } from './rebook-changes';

const service = {
  id: 'cut',
  category: 'womens',
  name: 'Cut',
  priceCents: 4000,
  durationMin: 60,
} as const;
const item = { ...service, serviceId: service.id, nameSnapshot: service.name, forName: null };
const address = { id: 'home', label: 'Home', line: '14 Alder Mews', lat: 51, lng: 0, notes: null };
const previous = {
  items: [item],
  travelFeeCents: 500,
  addressId: address.id,
  addressSnapshot: address,
};
const stylist = { services: [service], travelFeeCents: 500 };

test('an unchanged offer has no changes', () => {
  expect(listRebookChanges(previous, stylist, [address])).toEqual([]);
});

test.each([
  [{ priceCents: 4500 }, { type: 'price', service: 'Cut', previous: 4000, current: 4500 }],
  [{ durationMin: 75 }, { type: 'duration', service: 'Cut', previous: 60, current: 75 }],
  [{ name: 'Restyle' }, { type: 'name', service: 'Restyle', previous: 'Cut' }],
])('a service updated with %j is reported', (update, expectedChange) => {
  const services = [{ ...service, ...update }];
  expect(listRebookChanges(previous, { ...stylist, services }, [address])).toEqual([
    expectedChange,
  ]);
});

test('a removed service is reported once, however many times it was booked', () => {
  const items = [item, { ...item, forName: 'Ava' }];
  expect(
    listRebookChanges({ ...previous, items }, { ...stylist, services: [] }, [address]),
  ).toEqual([{ type: 'removed', service: 'Cut' }]);
});

test('a changed travel fee is reported', () => {
  expect(listRebookChanges(previous, { ...stylist, travelFeeCents: 0 }, [address])).toEqual([
    { type: 'travelFee', previous: 500, current: 0 },
  ]);
});

test('a deleted address is reported', () => {
  expect(listRebookChanges(previous, stylist, [{ ...address, id: 'work' }])).toEqual([
    { type: 'addressRemoved' },
  ]);
});

test('an edited address line is reported', () => {
  expect(listRebookChanges(previous, stylist, [{ ...address, line: '2 Elm Row' }])).toEqual([
    { type: 'addressEdited', line: '2 Elm Row' },
  ]);
});
