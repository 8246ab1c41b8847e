import { fontSizes } from '@crewlight/client-core/theme/tokens';

/** PostScript names on iOS, file names on Android. */
export const fontFamilies = {
  regular: 'NotoSans-Regular',
  strong: 'NotoSans-SemiBold',
};

export const textVariants = {
  display: { fontSize: fontSizes.display, lineHeight: 36, letterSpacing: -0.4 },
  title: { fontSize: fontSizes.title, lineHeight: 28, letterSpacing: -0.2 },
  body: { fontSize: fontSizes.body, lineHeight: 22 },
  label: { fontSize: fontSizes.label, lineHeight: 20 },
  caption: { fontSize: fontSizes.caption, lineHeight: 16 },
};

export type TextVariant = keyof typeof textVariants;

export const MAX_FONT_SCALE = 2;
