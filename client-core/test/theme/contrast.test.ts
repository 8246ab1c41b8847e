import { themeColors } from '../../src/theme/tokens';

/** WCAG 2, level AA, for text of normal size. */
const MIN_CONTRAST_RATIO = 4.5;

const SURFACES = ['background', 'surface', 'surfaceRaised'];
const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'accentText',
  'statusMoving',
  'statusStopped',
  'statusOffline',
  'statusNoFix',
  'geofence',
  'warning',
  'danger',
];
const TEXT_AND_BACKGROUND_PAIRS = [
  ...TEXT_COLORS.flatMap(text => SURFACES.map(surface => [text, surface])),
  ['onAccent', 'accent'],
  ['accentText', 'accentSubtle'],
  ['geofence', 'geofenceSubtle'],
  ['warning', 'warningSubtle'],
  ['danger', 'dangerSubtle'],
];

/** Returns the WCAG relative luminance of a `#RRGGBB` color. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hexDigits => {
    const channel = parseInt(hexDigits, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('measures the reference grey #767676 on white as 4.54:1', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.entries(themeColors))(
  'the %s theme',
  (_scheme, colors) => {
    it.each(TEXT_AND_BACKGROUND_PAIRS)(
      'keeps %s readable on %s',
      (text, background) => {
        const contrastRatio = getContrastRatio(
          colors[text],
          colors[background],
        );

        expect(contrastRatio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
      },
    );
  },
);
