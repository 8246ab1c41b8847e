import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { createMapStyle } from '../../src/geo/map-style';
import { mapColors } from '../../src/theme/tokens';

const MAP = {
  version: 'first',
  bounds: { west: 6, south: 50, east: 7, north: 51 },
  maxZoom: 16,
  attribution: '© OpenStreetMap contributors',
  importedAt: '2026-01-12T08:00:00Z',
};

function createStyle(overrides = {}) {
  return createMapStyle({
    map: MAP,
    colorScheme: 'dark',
    serverUrl: 'https://crewlight.example',
    ...overrides,
  });
}

describe('createMapStyle', () => {
  it('is valid under the MapLibre style specification', () => {
    expect(validateStyleMin(createStyle())).toEqual([]);
  });

  it("refers to no URL but the server's tiles of that map version", () => {
    expect(JSON.stringify(createStyle()).match(/\w+:\/\/[^"]+/g)).toEqual([
      'https://crewlight.example/geo/tiles/first/{z}/{x}/{y}',
    ]);
  });

  it("carries the map's bounds and attribution", () => {
    expect(Object.values(createStyle().sources)).toMatchObject([
      { bounds: [6, 50, 7, 51], attribution: MAP.attribution },
    ]);
  });

  it.each(['dark', 'light'] as const)(
    'uses exactly the %s map colors',
    colorScheme => {
      const colors = JSON.stringify(createStyle({ colorScheme })).match(
        /#\w+/g,
      );

      expect(new Set(colors)).toEqual(
        new Set(Object.values(mapColors[colorScheme])),
      );
    },
  );

  it('draws only land when no map is loaded', () => {
    const { sources, layers } = createStyle({ map: null });

    expect(sources).toEqual({});
    expect(layers).toMatchObject([{ type: 'background' }]);
  });
});
