import { describe, expect } from 'vitest';
import { test as apiTest } from '../../../test/support/api-test';

const test = apiTest.extend<{ geocode: (text: string) => Promise<unknown[]> }>({
  geocode: async ({ api, client }, provide) => {
    await api.pool.query(`
      insert into postcodes values ('SW1A2AA', 51.5035, -0.1277), ('B12ND', 52.478, -1.911);
      insert into postcode_districts values ('SW1A', 51.504, -0.133), ('E2', 51.529, -0.06)`);
    await provide(
      async (text) => (await client.get(`/geocode?${new URLSearchParams({ text })}`)).items,
    );
  },
});

describe('GET /geocode', () => {
  test.for([
    'SW1A 2AA',
    'sw1a2aa',
    ' Sw1a   2 aa ',
    'SW1A\u00a02AA',
    'SW1A-2AA',
    '10 Downing Street, London SW1A 2AA, UK',
    'sw1a 2aa 10 downing street',
  ])('finds the postcode in %j', async (text, { geocode }) => {
    expect(await geocode(text)).toEqual([
      { label: 'SW1A 2AA', lat: 51.5035, lng: -0.1277, precision: 'postcode' },
    ]);
  });

  test.for(['London SW1A 9ZZ', 'Whitehall, London sw1a', 'SW1A 2'])(
    'falls back to the district for %j',
    async (text, { geocode }) => {
      expect(await geocode(text)).toEqual([
        { label: 'SW1A', lat: 51.504, lng: -0.133, precision: 'district' },
      ]);
    },
  );

  test.for(['12 London Road, Leeds LS1 4AP', '12 london road leeds ls14ap', 'Leeds LS1 4'])(
    'falls back to the town for %j',
    async (text, { geocode }) => {
      expect(await geocode(text)).toEqual([
        {
          label: 'Leeds, England',
          lat: expect.closeTo(53.8),
          lng: expect.closeTo(-1.55),
          precision: 'town',
        },
      ]);
    },
  );

  test.for(['Flat E2, Leeds', 'E2, 5 Mill Lane, Leeds', 'B1 2nd floor, 5 Mill Lane, Leeds'])(
    'does not take the flat in %j for a postcode',
    async (text, { geocode }) => {
      expect(await geocode(text)).toMatchObject([{ label: 'Leeds, England' }]);
    },
  );

  test('returns an empty list when nothing is known', async ({ geocode }) => {
    expect(await geocode('Oxford Street, W1D 1BS')).toEqual([]);
  });
});

describe('describeArea', () => {
  const camden = { lat: 51.5392, lng: -0.1426 };

  test('gives the nearest town and the outward code only', ({ api }) => {
    const line = '8 Tanners Row, London nw18qp';
    expect(api.context.geocoder.describeArea({ ...camden, line })).toBe('Camden Town, NW1');
  });

  test('gives the town alone when the line has no postcode', ({ api }) => {
    const line = 'Flat E2, 8 Tanners Row';
    expect(api.context.geocoder.describeArea({ ...camden, line })).toBe('Camden Town');
  });

  test('does not name a ward that is called after a street', ({ api }) => {
    const address = { lat: 51.5335, lng: -0.178, line: '3 Abbey Road' };
    expect(api.context.geocoder.describeArea(address)).not.toContain('Abbey Road');
  });

  test('is empty when no town is near', ({ api }) => {
    expect(api.context.geocoder.describeArea({ lat: 48.86, lng: 2.35, line: 'N1 2XQ' })).toBe('');
  });
});
