import { beforeAll, describe, expect, it } from 'vitest';
import { findAddresses } from '../../src/geo/address-service.ts';
import { startMapServer } from './support/map-server.ts';
import {
  createOsmBuilder,
  createSquare,
  toCoordinates,
} from './support/osm-builder.ts';

const server = await startMapServer();

function createTown() {
  const osm = createOsmBuilder();
  const addStreet = (name, ...positions) =>
    osm.addWay({ highway: 'residential', name }, ...positions);

  osm.addNode([0, 500], { place: 'town', name: 'Lindau' });
  addStreet('Mühlenstraße', [0, 0], [1_000, 0]);
  osm.addHouse('Mühlenstraße', '5', [100, 20], { 'addr:city': 'Lindau' });
  osm.addHouse('Mühlenstraße', '7a', [130, 60]);
  osm.addHouse('Mühlenstraße', '12-14', [250, -20]);
  osm.addWay(
    {
      building: 'yes',
      'addr:street': 'Mühlenstraße',
      'addr:housenumber': '21',
    },
    ...createSquare([400, 10], 20),
  );
  osm.addHouse('Kühlenstraße', '99', [100, 300]);
  osm.addHouse('Straße des 17. Juni', '3', [300, 300]);
  osm.addHouse('Rue du 8 Mai 1945', '2', [500, 300]);
  osm.addHouse('улица Королёва', '4', [700, 300]);
  osm.addHouse('Harbour Road', '1200', [900, 300]);

  osm.addNode([6_000, 0], { place: 'village', name: 'Oberdorf' });
  osm.addHouse('Mühlenstraße', '5', [6_100, 0]);
  osm.addHouse('Grenzweg', '1', [6_000, 2_000], { 'addr:city': 'Neustadt' });
  osm.addHouse('Grenzweg', '3', [6_200, 2_000]);
  return osm;
}

async function getAddressText(position) {
  return (await server.getAddress(toCoordinates(position))).formattedAddress;
}

async function getResultTexts(query) {
  const results = await server.searchAddress(query);
  return results.map(result => result.formattedAddress);
}

describe.skipIf(!server.hasMapExtensions)('addresses', () => {
  beforeAll(() => server.importMap(createTown()));

  describe('GET /geo/reverse-geocode', () => {
    it('returns the nearest house', async () => {
      expect(await server.getAddress(toCoordinates([95, 10]))).toEqual({
        formattedAddress: 'Mühlenstraße 5, Lindau',
        precision: 'house',
        name: 'Mühlenstraße 5',
        settlement: 'Lindau',
        isMapLoaded: true,
      });
    });

    it('prefers a house 30 m west to one 40 m north, which is nearer in degrees', async () => {
      expect(await getAddressText([130, 20])).toBe('Mühlenstraße 5, Lindau');
    });

    it('reads the address of a building outline', async () => {
      expect(await getAddressText([405, 15])).toBe('Mühlenstraße 21, Lindau');
    });

    it('takes a missing addr:city from a neighbouring house', async () => {
      expect(await getAddressText([6_200, 2_000])).toBe('Grenzweg 3, Neustadt');
    });

    it('takes the nearest settlement when no neighbour has addr:city', async () => {
      expect(await getAddressText([6_100, 0])).toBe('Mühlenstraße 5, Oberdorf');
    });

    it('falls back to the street when no house is near', async () => {
      expect(await getAddressText([900, -100])).toBe(
        'near Mühlenstraße, Lindau',
      );
    });

    it('falls back to coordinates when no street is near', async () => {
      expect(await getAddressText([0, -1_000])).toBe('59.99101, 10.00000');
    });

    it('answers for a pole, which Web Mercator cannot project', async () => {
      const address = await server.getAddress({ lat: -90, lon: 180 });

      expect(address.precision).toBe('coordinates');
    });
  });

  describe('findAddresses', () => {
    it('keeps the order of the points, with null for a remote one', async () => {
      const points = [
        toCoordinates([250, -20]),
        toCoordinates([0, -1_000]),
        toCoordinates([100, 20]),
      ];

      expect(await findAddresses(server.context, points)).toMatchObject([
        { name: 'Mühlenstraße 12-14' },
        null,
        { name: 'Mühlenstraße 5' },
      ]);
    });
  });

  describe('GET /geo/geocode', () => {
    it('returns the position of the house', async () => {
      const { lat, lon } = toCoordinates([130, 60]);

      const [result] = await server.searchAddress('Mühlenstraße 7a');

      expect(result).toMatchObject({
        precision: 'house',
        lat: expect.closeTo(lat, 6),
        lon: expect.closeTo(lon, 6),
      });
    });

    it.each([
      ['upper case', 'MÜHLENSTRASSE 5'],
      ['missing accents', 'muhlenstrasse 5'],
      ['a transliterated umlaut', 'Muehlenstrasse 5'],
      ['a missing letter', 'Mülenstraße 5'],
      ['a wrong letter', 'Mühlenstraxe 5'],
      ['swapped letters', 'Mühelnstraße 5'],
      ['the number first', '5 Mühlenstraße'],
      ['no space before the number', 'Mühlenstraße5'],
      ['a space inside the name', 'Mühlen Straße 5'],
      ['an abbreviation', 'Mühlenstr. 5'],
      ['an incomplete name', 'Mühlen 5'],
      ['the settlement first', 'Lindau, Mühlenstraße 5'],
      ["the addressee's name first", 'Frau Jansen, Mühlenstraße 5, Lindau'],
      ['a postcode and a country', 'Mühlenstraße 5, 88131 Lindau, Germany'],
    ])('accepts %s', async (_, query) => {
      const [firstText] = await getResultTexts(query);

      expect(firstText).toBe('Mühlenstraße 5, Lindau');
    });

    it.each([
      ['Mühlenstraße 7 A', 'Mühlenstraße 7a'],
      ['Mühlenstraße 14', 'Mühlenstraße 12-14'],
      ['Straße des 17. Juni 3', 'Straße des 17. Juni 3'],
      ['2 rue du 8 mai 1945', 'Rue du 8 Mai 1945 2'],
      ['1200 Harbour Rd', 'Harbour Road 1200'],
      ['ул. королева, 4', 'улица Королёва 4'],
    ])('resolves "%s" to "%s"', async (query, expectedName) => {
      const [result] = await server.searchAddress(query);

      expect(result.name).toBe(expectedName);
    });

    it('lists an address once for each settlement that has it', async () => {
      const texts = await getResultTexts('Mühlenstraße 5');

      expect(texts.slice(0, 2)).toEqual([
        'Mühlenstraße 5, Lindau',
        'Mühlenstraße 5, Oberdorf',
      ]);
    });

    it('limits the results to a named settlement', async () => {
      expect(await getResultTexts('Mühlenstraße 5, Oberdorf')).toEqual([
        'Mühlenstraße 5, Oberdorf',
      ]);
    });

    it('ranks the typed street above a similar one that has the number', async () => {
      const [firstText] = await getResultTexts('Mühlenstraße 99');

      expect(firstText).toBe('Mühlenstraße, Lindau');
    });

    it('returns a number that the street lacks, at the closest number', async () => {
      const { lat, lon } = toCoordinates([130, 60]);

      const [result] = await server.searchAddress('Mühlenstraße 7b');

      expect(result).toMatchObject({
        precision: 'street',
        unmappedHouseNumber: '7b',
        lat: expect.closeTo(lat, 6),
        lon: expect.closeTo(lon, 6),
      });
    });

    it('does not return a postcode as a house number', async () => {
      const [result] = await server.searchAddress('Mühlenstraße, 88131 Lindau');

      expect(result).not.toHaveProperty('unmappedHouseNumber');
    });

    it('finds a settlement', async () => {
      expect(await server.searchAddress('oberdorf')).toMatchObject([
        { formattedAddress: 'Oberdorf', precision: 'settlement' },
      ]);
    });

    it.each(['Zeppelinallee 5', 'Zeppelinallee, 88131 Lindau', '5', `%_'"\\`])(
      'finds nothing for %s',
      async query => {
        expect(await server.searchAddress(query)).toEqual([]);
      },
    );
  });
});
