import {
  fontSizes,
  radii,
  spacing,
  themeColors,
} from '@crewlight/client-core/theme/tokens';
import {
  colorsTuple,
  createTheme,
  defaultVariantColorsResolver,
  rem,
  type VariantColorsResolver,
} from '@mantine/core';
import { getColorVariable } from './css-variables';
import classes from './mantine-theme.module.css';

const { dark, light } = themeColors;

const resolveVariantColors: VariantColorsResolver = input => {
  const colors = defaultVariantColorsResolver(input);
  if (input.variant === 'filled') {
    const isAccent = (input.color ?? 'accent') === 'accent';
    return {
      ...colors,
      color: getColorVariable(isAccent ? 'onAccent' : 'background'),
    };
  }
  return input.variant === 'default'
    ? { ...colors, border: '1px solid transparent' }
    : colors;
};

export const mantineTheme = createTheme({
  fontFamily: '"Noto Sans", system-ui, sans-serif',
  fontSizes: {
    xs: rem(fontSizes.caption),
    sm: rem(fontSizes.label),
    md: rem(fontSizes.body),
    lg: rem(fontSizes.title),
    xl: rem(fontSizes.display),
  },
  lineHeights: { xs: '1.5', sm: '1.45', md: '1.4', lg: '1.35', xl: '1.25' },
  headings: {
    fontWeight: '600',
    sizes: {
      h1: { fontSize: rem(fontSizes.title), lineHeight: '1.35' },
      h2: { fontSize: rem(fontSizes.body), lineHeight: '1.4' },
      h3: { fontSize: rem(fontSizes.label), lineHeight: '1.45' },
    },
  },
  spacing: Object.fromEntries(
    Object.entries(spacing).map(([name, sizePx]) => [name, rem(sizePx)]),
  ),
  radius: { md: rem(radii.input), lg: rem(radii.card), xl: rem(radii.sheet) },
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  primaryColor: 'accent',
  variantColorResolver: resolveVariantColors,
  black: light.textPrimary,
  colors: {
    accent: colorsTuple(dark.accent),
    danger: colorsTuple(dark.danger),
    warning: colorsTuple(dark.warning),
    // Mantine's components read their neutral colors from these two palettes by index.
    dark: [
      dark.textPrimary,
      dark.textSecondary,
      dark.textSecondary,
      dark.statusOffline,
      dark.border,
      dark.surfaceRaised,
      dark.surface,
      dark.surfaceRaised,
      dark.surface,
      dark.background,
    ],
    gray: [
      light.surface,
      light.surfaceRaised,
      light.border,
      light.border,
      light.border,
      light.statusOffline,
      light.textSecondary,
      light.textSecondary,
      light.textPrimary,
      light.textPrimary,
    ],
  },
  components: {
    ActionIcon: {
      defaultProps: { variant: 'default', radius: radii.full, size: 40 },
    },
    Badge: {
      defaultProps: { variant: 'light' },
      classNames: { root: classes.badge },
    },
    Button: {
      defaultProps: { radius: radii.full },
      classNames: { root: classes.button, section: classes.buttonIcon },
    },
    Card: {
      defaultProps: { radius: 'lg', padding: 'lg' },
      classNames: { root: classes.card },
    },
    Checkbox: {
      defaultProps: { iconColor: dark.onAccent },
      classNames: { input: classes.choiceInput },
    },
    Input: {
      defaultProps: { variant: 'filled' },
      classNames: { wrapper: classes.input },
    },
    InputWrapper: {
      defaultProps: {
        inputWrapperOrder: ['label', 'input', 'error', 'description'],
      },
      classNames: {
        label: classes.inputLabel,
        description: classes.inputDescription,
      },
    },
    Kbd: { classNames: { root: classes.key } },
    Menu: {
      defaultProps: { radius: 'lg', shadow: 'lg' },
      classNames: {
        dropdown: classes.menu,
        item: classes.menuItem,
        itemSection: classes.menuIcon,
      },
    },
    Modal: {
      defaultProps: { centered: true, radius: 'xl', padding: 'xl' },
      classNames: {
        overlay: classes.backdrop,
        content: classes.dialog,
        header: classes.dialogHeader,
        title: classes.dialogTitle,
      },
    },
    Notification: { defaultProps: { radius: 'lg', withBorder: true, p: 'md' } },
    Popover: { defaultProps: { radius: 'lg', shadow: 'lg' } },
    Radio: {
      defaultProps: { iconColor: dark.onAccent },
      classNames: { radio: classes.choiceInput },
    },
    SegmentedControl: {
      defaultProps: { radius: radii.full, withItemsBorders: false },
      classNames: {
        indicator: classes.segmentIndicator,
        label: classes.segmentLabel,
      },
    },
    Select: {
      defaultProps: { allowDeselect: false, checkIconPosition: 'right' },
    },
    Skeleton: { classNames: { root: classes.skeleton } },
    Switch: {
      defaultProps: { withThumbIndicator: false },
      classNames: { track: classes.switchTrack },
    },
    Table: { defaultProps: { horizontalSpacing: 'lg', verticalSpacing: 'sm' } },
    Tooltip: {
      defaultProps: {
        fz: 'xs',
        openDelay: 300,
        events: { hover: true, focus: true, touch: false },
      },
    },
  },
});
