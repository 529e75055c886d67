import { expect, test } from 'vitest';
import ukTowns from './data/uk-towns.json' with { type: 'json' };
import { findTowns } from './town-search';
import { formatTownLabel } from './towns';

const findLabels = (text: string) => findTowns(text).map(formatTownLabel);

test.each([
  ['  lEEds ', 'Leeds, England'],
  ['kings lynn', "King's Lynn, Norfolk"],
  ['King’s Lynn', "King's Lynn, Norfolk"],
  ['Saint Albans', 'St Albans, Hertfordshire'],
  ['St. Albans.', 'St Albans, Hertfordshire'],
  ['stratford on avon', 'Stratford-upon-Avon, Warwickshire'],
  ['Hull', 'Kingston upon Hull, England'],
])('finds the town typed as %j', (text, expectedLabel) => {
  expect(findLabels(text)).toEqual([expectedLabel]);
});

test('finds every town by its name', () => {
  expect(ukTowns.filter((town) => !findTowns(town.name).includes(town))).toEqual([]);
});

test('finds every town by its label', () => {
  expect(ukTowns.filter((town) => !findTowns(formatTownLabel(town)).includes(town))).toEqual([]);
});

test('offers all six Newports, the city first', () => {
  expect(findLabels('4 Quay Street, Newport')).toEqual([
    'Newport, Wales',
    'Newport, East Riding of Yorkshire',
    'Newport, Essex',
    'Newport, Isle of Wight',
    'Newport, Pembrokeshire',
    'Newport, Telford and Wrekin',
  ]);
});

test.each([
  ['Newport, Isle of Wight', 'Newport, Isle of Wight'],
  ['4 quay street newport essex', 'Newport, Essex'],
  ['Newport, Shropshire', 'Newport, Telford and Wrekin'],
  ['Newport, Gwent', 'Newport, Wales'],
  ['Richmond, Surrey', 'Richmond, Greater London'],
])('narrows a shared name by the county in %j', (text, expectedLabel) => {
  expect(findLabels(text)).toEqual([expectedLabel]);
});

test.each([
  '12 London Road, Leeds',
  '12 london road leeds',
  'London Rd Leeds',
  '12 London Road\nLeeds\nUnited Kingdom',
  '3 Oxford Street Leeds West Yorkshire UK',
  'Flat 2, York House, 9 Bath Street, Leeds, England',
  '5 Briggate Leeds',
  '12 London Road, Leeds (side door)',
])('reads the town and not the street in %j', (text) => {
  expect(findLabels(text)).toEqual(['Leeds, England']);
});

test.each([
  'Oxford Street',
  'oxford st',
  '12 London Road',
  'London Road West',
  'Abbey Road',
  '3 Elm Grove',
  '12 Broadway',
  '12, Broadway',
  '20 Lancaster Gate',
  '90 High Holborn',
])('finds no town in the street %j', (text) => {
  expect(findLabels(text)).toEqual([]);
});

test.each(['Road', 'Street', 'Avenue'])('takes no "<town> %s" for a town', (suffix) => {
  const streets = ukTowns
    .filter((town) => !town.name.endsWith('Street'))
    .map((town) => `${town.name} ${suffix}`);
  expect(streets.filter((street) => findTowns(street).length > 0)).toEqual([]);
});

test('finds the town of Street after a street', () => {
  expect(findLabels('9 High Street, Street')).toEqual(['Street, Somerset']);
});

test('prefers a neighbourhood to the city that it is in', () => {
  expect(findLabels('2 School Lane, Didsbury, Manchester')).toEqual(['Didsbury, Manchester']);
});

test('ignores a neighbourhood’s namesake in another city', () => {
  expect(findLabels('Hyde Park, Leeds')).toEqual(['Leeds, England']);
});

test.each(['Atlantis', 'Leedz', 'New York', 'Kent', 'Leeds, Kent', 'constructor', '%', ''])(
  'does not guess a town for %j',
  (text) => {
    expect(findLabels(text)).toEqual([]);
  },
);
