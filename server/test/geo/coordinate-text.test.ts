import { describe, expect, it } from 'vitest';
import { parseCoordinates } from '../../src/geo/coordinate-text.ts';

describe('parseCoordinates', () => {
  it.each([
    ['50.775, 6.084', 50.775, 6.084],
    ['50.775,6.084', 50.775, 6.084],
    ['50,775 6,084', 50.775, 6.084],
    ['50,775; 6,084', 50.775, 6.084],
    ['(50.775, 6.084)', 50.775, 6.084],
    ['geo:50.775,6.084', 50.775, 6.084],
    ['-33.45, −70.66', -33.45, -70.66],
    ['33.45° S, 70.66° W', -33.45, -70.66],
    ['N 50.775 E 6.084', 50.775, 6.084],
    [`50°46'30"N 6°05'06.0"E`, 50.775, 6.085],
    [`50° 46.5′ N 6° 5.1′ W`, 50.775, -6.085],
  ])('reads %s', (text, lat, lon) => {
    expect(parseCoordinates(text)).toEqual({
      lat: expect.closeTo(lat, 6),
      lon: expect.closeTo(lon, 6),
    });
  });

  it.each(['Markt 5', '50.775', '91.0, 6.0', '50.0, 181.0', '12 14', '50,77'])(
    'returns null for %s',
    text => {
      expect(parseCoordinates(text)).toBeNull();
    },
  );
});
