export type ColorScheme = 'dark' | 'light';
export type ThemePreference = ColorScheme | 'system';

const darkColors = {
  background: '#000000',
  surface: '#1C1C1C',
  surfaceRaised: '#272727',
  border: '#363636',
  textPrimary: '#FFFFFF',
  textSecondary: '#B3B3B3',
  accent: '#62C268',
  onAccent: '#06210A',
  accentText: '#62C268',
  accentSubtle: '#213323',
  statusMoving: '#62C268',
  statusStopped: '#5AA9FF',
  statusOffline: '#9A9A9A',
  statusNoFix: '#F5B84B',
  geofence: '#B69DF8',
  geofenceSubtle: '#2B2540',
  warning: '#F5B84B',
  warningSubtle: '#382E19',
  danger: '#FF6B6B',
  dangerSubtle: '#3A1F1F',
  backdrop: '#000000A6',
};

export type ThemeColors = typeof darkColors;
export type ColorName = keyof ThemeColors;

const lightColors: ThemeColors = {
  background: '#FFFFFF',
  surface: '#F6F6F6',
  surfaceRaised: '#F1F1F1',
  border: '#E0E0E0',
  textPrimary: '#111111',
  textSecondary: '#5F5F5F',
  accent: '#62C268',
  onAccent: '#06210A',
  accentText: '#1F7A2E',
  accentSubtle: '#E6F5E7',
  statusMoving: '#1F7A2E',
  statusStopped: '#1565C0',
  statusOffline: '#6B6B6B',
  statusNoFix: '#946000',
  geofence: '#6741C9',
  geofenceSubtle: '#EFEAFC',
  warning: '#946000',
  warningSubtle: '#FDF0D8',
  danger: '#C62828',
  dangerSubtle: '#FCEAEA',
  backdrop: '#00000066',
};

export const themeColors: Record<ColorScheme, ThemeColors> = {
  dark: darkColors,
  light: lightColors,
};

const darkMapColors = {
  land: '#131517',
  building: '#1B1E21',
  park: '#15201A',
  water: '#12222F',
  minorRoad: '#282C30',
  majorRoad: '#3A3F45',
  roadCasing: '#131517',
  label: '#9AA1A8',
};

export type MapColors = typeof darkMapColors;

export const mapColors: Record<ColorScheme, MapColors> = {
  dark: darkMapColors,
  light: {
    land: '#ECEDEA',
    building: '#E1E2DE',
    park: '#DAE7D5',
    water: '#C8DCE9',
    minorRoad: '#FFFFFF',
    majorRoad: '#FFFFFF',
    roadCasing: '#D3D5D0',
    label: '#63686C',
  },
};

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = { input: 10, card: 16, sheet: 24, full: 999 } as const;

export const fontSizes = {
  display: 28,
  title: 20,
  body: 16,
  label: 14,
  caption: 12,
} as const;

export const MIN_TOUCH_TARGET_SIZE = 44;
