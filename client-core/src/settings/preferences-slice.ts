import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DistanceUnit } from '../format/quantity-formatters';
import type { Language } from '../locales/i18n';
import type { ThemePreference } from '../theme/tokens';

/** Belongs to the device, not the user. A null value follows the device's locale. */
export interface Preferences {
  theme: ThemePreference;
  language: Language | null;
  distanceUnit: DistanceUnit | null;
}

const initialState: Preferences = {
  theme: 'dark',
  language: null,
  distanceUnit: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      action: PayloadAction<Partial<Preferences>>,
    ) => ({
      ...state,
      ...action.payload,
    }),
  },
  selectors: { selectPreferences: state => state },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;
