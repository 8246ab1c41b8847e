import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';
import { getPercentile } from '../../benchmarks/support/measurements.ts';
import { importMapFile } from '../../src/geo/import/map-importer.ts';
import { findTravelEstimates } from '../../src/geo/route-service.ts';
import { startMapServer } from './support/map-server.ts';

const server = await startMapServer();
const dataDirectory = process.env.TEST_DATA_DIRECTORY;
const isSkipped = !dataDirectory || !server.hasMapExtensions;

const importExtract = fileName =>
  importMapFile(server.context, path.join(dataDirectory, fileName));

async function readReferenceRoutes() {
  const filePath = path.join(dataDirectory, 'routes-aachen.json');
  return JSON.parse(await readFile(filePath, 'utf8'));
}

describe.skipIf(isSkipped)('Aachen in TEST_DATA_DIRECTORY', () => {
  beforeAll(() => importExtract('aachen.osm.pbf'));

  it("matches Routino's distances within 2% at the median and 15% at p90", async () => {
    const relativeErrors = [];
    for (const { from, to, distanceM } of await readReferenceRoutes()) {
      const { body } = await server.requestRoute(from, to).expect(200);
      relativeErrors.push(Math.abs(body.distanceM / distanceM - 1));
    }

    expect(getPercentile(relativeErrors, 0.5)).toBeLessThan(0.02);
    expect(getPercentile(relativeErrors, 0.9)).toBeLessThan(0.15);
  });

  it('estimates for many origins what it routes for each', async () => {
    const routes = await readReferenceRoutes();
    const [destination, ...origins] = routes.map(route => route.from);

    const estimates = await findTravelEstimates(
      server.context,
      origins,
      destination,
    );

    for (const [index, origin] of origins.entries()) {
      const { distanceM, durationS } = (
        await server.requestRoute(origin, destination)
      ).body;
      expect(estimates[index]).toEqual({ distanceM, durationS });
    }
  });

  it.each([
    ['theaterstrase 25', 'Theaterstraße 25, Aachen'],
    ['93 JAKOBSTR', 'Jakobstraße 93, Aachen'],
    ['Treirer Straße 172, 52078 Aachen', 'Trierer Straße 172, Aachen'],
  ])('resolves "%s" to the position of %s', async (query, expectedText) => {
    const [{ lat, lon }] = await server.searchAddress(query);

    const address = await server.getAddress({ lat, lon });
    expect(address.formattedAddress).toBe(expectedText);
  });

  it.each([
    ['Hotel Ibis', /^Ibis /],
    ['Rewe Lütticher Straße', /^Rewe City, Lütticher Straße 19$/],
    // The extract has no branch on this street.
    ['Rewe Vaalser Straße', /^Rewe /],
    ['dm Adalbertstraße', /^dm, Adalbertstraße$/],
    ['Apotheke am Markt', /^Markt-Apotheke, /],
  ])('finds the landmark "%s"', async (query, expectedName) => {
    const [result] = await server.searchAddress(query);

    expect(result.name).toMatch(expectedName);
  });

  it('lists a landmark whose name has another word for its category', async () => {
    const results = await server.searchAddress('Schwimmbad Hangeweiher');

    expect(results.map(result => result.name)).toContain(
      'Freibad Hangeweiher, Am Hangeweiher 32',
    );
  });
});

describe.skipIf(isSkipped)('Monaco in TEST_DATA_DIRECTORY', () => {
  beforeAll(() => importExtract('monaco.osm.pbf'));

  it.each([
    ['the open sea', { lat: 43.73, lon: 7.44 }],
    ['the harbour', { lat: 43.7352, lon: 7.4262 }],
  ])('draws %s as water', async (_, point) => {
    expect(await server.isCoveredByLayer('water', point)).toBe(true);
  });

  it.each([
    ['the palace', { lat: 43.7314, lon: 7.4202 }],
    ['the hills beyond the border', { lat: 43.748, lon: 7.412 }],
  ])('draws %s as land', async (_, point) => {
    expect(await server.isCoveredByLayer('water', point)).toBe(false);
  });
});
