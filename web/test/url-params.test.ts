import { getReturnPath } from '../src/auth/return-path';
import { parsePointParam } from '../src/map/point-params';

it.each(['//other.example', '/\\other.example', 'https://other.example'])(
  'ignores the return path %s',
  next => {
    expect(getReturnPath(new URLSearchParams({ next }))).toBe('/');
  },
);

it('parses a point with negative coordinates', () => {
  expect(parsePointParam('-33.45_-70.66')).toEqual({
    lat: -33.45,
    lon: -70.66,
  });
});

it.each([null, '', '52.05', '91_7', '52_181', 'north_east'])(
  'parses no point from %p',
  text => {
    expect(parsePointParam(text)).toBeNull();
  },
);
