import { splitLinks } from '../../src/format/text-links';

const getUrls = text => splitLinks(text).flatMap(({ url }) => url ?? []);

describe('splitLinks', () => {
  it.each([
    ['Ring +49 241 123456. 2nd floor.', 'tel:+49241123456'],
    ['Ring 0241 / 12 34 56 first', 'tel:0241123456'],
    ['+49 (0) 241 123456', 'tel:+49241123456'],
    ['+7 (495) 123-45-67', 'tel:+74951234567'],
    ['See https://example.com/plan?id=2.', 'https://example.com/plan?id=2'],
  ])('links "%s" to %s', (text, expectedUrl) => {
    expect(getUrls(text)).toEqual([expectedUrl]);
  });

  it.each(['Due 01-02-2027', 'Door code 0815', 'IMEI 356938035643809'])(
    'finds no link in "%s"',
    text => {
      expect(getUrls(text)).toEqual([]);
    },
  );

  it('keeps every character of the text', () => {
    const text = 'Ring +49 241 123456, or see https://example.com.';

    const segmentTexts = splitLinks(text).map(segment => segment.text);

    expect(segmentTexts.join('')).toBe(text);
  });
});
