import { beforeAll, describe, expect, it } from 'vitest';
import { startMapServer } from './support/map-server.ts';
import {
  createMinimalMap,
  createSquare,
  toCoordinates,
} from './support/osm-builder.ts';

const server = await startMapServer();

function createTown() {
  const osm = createMinimalMap('Mill Lane');
  osm.addNode([0, 500], { place: 'town', name: 'Lindau' });
  osm.addNode([50, 20], { railway: 'station', name: 'Central Station' });
  osm.addNode([60, 20], { tourism: 'information', name: 'Town Map' });

  const hospitalTags = { amenity: 'hospital', name: 'Queen Anne Hospital' };
  osm.addWay(
    { ...hospitalTags, alt_name: 'Infirmary;Queen Anne' },
    ...createSquare([100, 20], 40),
  );
  osm.addNode([110, 30], hospitalTags);

  const shopTags = { shop: 'supermarket', name: 'Freshco' };
  osm.addHouse('Mill Lane', '5', [200, 20], shopTags);
  osm.addHouse('Dock Road', '9', [2_000, 20], shopTags);
  osm.addNode([300, 20], { amenity: 'cafe', name: 'Mill Lane Café' });
  osm.addNode([400, 20], { tourism: 'hotel', name: 'Aurora Lakeside' });
  osm.addHouse('Quarry Road', '1', [3_500, 20]);
  osm.addHouse('Ferry Road', '1', [3_500, 220]);
  osm.addHouse('Summit Road', '1', [9_000, 20]);

  osm.addNode([500, 20], { tourism: 'hotel', name: 'Ria Lindau City' });
  osm.addNode([600, 20], { tourism: 'hotel', name: 'Ria Harbourside' });
  // As many names as one index scan returns.
  for (let index = 0; index < 30; index++) {
    osm.addNode([700 + index, 20], { office: 'yes', name: `X${index} Lindau` });
  }
  return osm;
}

async function getResultNames(query) {
  const results = await server.searchAddress(query);
  return results.map(result => result.name);
}

describe.skipIf(!server.hasMapExtensions)('landmark search', () => {
  beforeAll(() => server.importMap(createTown()));

  it('returns a landmark with its nearest street and its position', async () => {
    const { lat, lon } = toCoordinates([50, 20]);

    expect(await server.searchAddress('central station')).toEqual([
      {
        formattedAddress: 'Central Station, Mill Lane, Lindau',
        precision: 'landmark',
        name: 'Central Station, Mill Lane',
        settlement: 'Lindau',
        lat: expect.closeTo(lat, 6),
        lon: expect.closeTo(lon, 6),
      },
    ]);
  });

  it.each([
    ['the start of two of its names', 'Queen'],
    ['a later word', 'hospital'],
    ['an alternative name', 'Infirmary'],
    ['its name and settlement', 'Queen Anne Hospital Lindau'],
  ])('finds a landmark that is mapped twice once, by %s', async (_, query) => {
    expect(await getResultNames(query)).toEqual([
      'Queen Anne Hospital, Mill Lane',
    ]);
  });

  it('lists each branch of a chain with its address', async () => {
    const names = await getResultNames('Freshco');

    expect(names.sort()).toEqual([
      'Freshco, Dock Road 9',
      'Freshco, Mill Lane 5',
    ]);
  });

  it('lists each branch in a settlement that many names contain', async () => {
    expect(await getResultNames('Ria Lindau')).toEqual([
      'Ria Lindau City, Mill Lane',
      'Ria Harbourside, Mill Lane',
    ]);
  });

  it.each([
    ['a category before its name', 'Hotel Aurora'],
    ['a category after its name', 'Aurora Hotel'],
    ['its words in another order', 'Lakeside Aurora'],
    ['a part of its name and its settlement', 'Aurora Lindau'],
  ])('finds a landmark by %s', async (_, query) => {
    expect(await getResultNames(query)).toEqual(['Aurora Lakeside, Mill Lane']);
  });

  it.each([
    'Freshco Dock Road',
    'Freshco, Dock Road',
    'Dock Road Freshco',
    'Freshco Dock',
    'Supermarket Freshco on Dokc Road',
  ])(
    'selects the branch on the street, then the street, for "%s"',
    async query => {
      expect(await getResultNames(query)).toEqual([
        'Freshco, Dock Road 9',
        'Dock Road',
      ]);
    },
  );

  it('lists the branches within 2 km of a street that has none', async () => {
    expect(await getResultNames('Freshco Quarry Road')).toEqual([
      'Freshco, Dock Road 9',
      'Quarry Road',
    ]);
  });

  it('orders the branches by their distance from another landmark', async () => {
    const [firstName] = await getResultNames('Freshco Central Station');

    expect(firstName).toBe('Freshco, Mill Lane 5');
  });

  it('ranks the house first when a landmark has a street and number', async () => {
    const [firstName] = await getResultNames('Freshco Quarry Road 1');

    expect(firstName).toBe('Quarry Road 1');
  });

  it.each([
    ['an unknown name with a category', 'Hotel Zeppelin'],
    ['an unknown name with a street', 'Zeppelin Dock Road'],
    ["an unknown street with a landmark's name", 'Freshco Road'],
    ['a street that is far from every branch', 'Freshco Summit Road'],
    ['a street before a landmark that is elsewhere', 'Quarry Road Freshco'],
  ])('finds nothing for %s', async (_, query) => {
    expect(await getResultNames(query)).toEqual([]);
  });

  it('ranks a street above a landmark that is named after it', async () => {
    expect(await getResultNames('Mill')).toEqual([
      'Mill Lane',
      'Mill Lane Café, Mill Lane',
    ]);
  });

  it('lists no landmark for a street and number', async () => {
    expect(await getResultNames('Mill Lane 5')).toEqual(['Mill Lane 5']);
  });

  it('does not index street furniture', async () => {
    expect(await getResultNames('Town Map')).toEqual([]);
  });
});
