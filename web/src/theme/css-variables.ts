import {
  themeColors,
  type ColorName,
  type ThemeColors,
} from '@crewlight/client-core/theme/tokens';
import type { CSSVariablesResolver } from '@mantine/core';

function getVariableName(colorName: string): string {
  return `--color-${colorName.replace(/[A-Z]/g, '-$&').toLowerCase()}`;
}

/** Returns a color token as a CSS value: `statusNoFix` is `var(--color-status-no-fix)`. */
export function getColorVariable(colorName: ColorName): string {
  return `var(${getVariableName(colorName)})`;
}

/** The variables that Mantine's variants read for `color={name}` and `c={name}`. */
function createPaletteVariables(
  name: string,
  { fill, text, subtle }: Record<'fill' | 'text' | 'subtle', string>,
) {
  const prefix = `--mantine-color-${name}`;
  return {
    [`${prefix}-text`]: text,
    [`${prefix}-filled`]: fill,
    [`${prefix}-filled-hover`]: `color-mix(in srgb, ${fill} 90%, black)`,
    [`${prefix}-light`]: subtle,
    [`${prefix}-light-hover`]: `color-mix(in srgb, ${subtle} 92%, ${fill})`,
    [`${prefix}-light-color`]: text,
    [`${prefix}-outline`]: text,
    [`${prefix}-outline-hover`]: subtle,
  };
}

function createSchemeVariables(colors: ThemeColors) {
  return {
    ...Object.fromEntries(
      Object.entries(colors).map(([name, value]) => [
        getVariableName(name),
        value,
      ]),
    ),
    ...createPaletteVariables('accent', {
      fill: colors.accent,
      text: colors.accentText,
      subtle: colors.accentSubtle,
    }),
    ...createPaletteVariables('danger', {
      fill: colors.danger,
      text: colors.danger,
      subtle: colors.dangerSubtle,
    }),
    ...createPaletteVariables('warning', {
      fill: colors.warning,
      text: colors.warning,
      subtle: colors.warningSubtle,
    }),
    ...createPaletteVariables('gray', {
      fill: colors.textSecondary,
      text: colors.textSecondary,
      subtle: colors.surfaceRaised,
    }),
    '--mantine-primary-color-contrast': colors.onAccent,
    '--mantine-color-body': colors.background,
    '--mantine-color-text': colors.textPrimary,
    '--mantine-color-dimmed': colors.textSecondary,
    '--mantine-color-placeholder': colors.textSecondary,
    '--mantine-color-anchor': colors.accentText,
    '--mantine-color-error': colors.danger,
    '--mantine-color-disabled': colors.surface,
    '--mantine-color-disabled-color': `color-mix(in srgb, ${colors.textSecondary} 60%, ${colors.surface})`,
    '--mantine-color-default': colors.surfaceRaised,
    '--mantine-color-default-hover': colors.border,
    '--mantine-color-default-color': colors.textPrimary,
    '--mantine-color-default-border': colors.border,
  };
}

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  dark: createSchemeVariables(themeColors.dark),
  light: createSchemeVariables(themeColors.light),
});
