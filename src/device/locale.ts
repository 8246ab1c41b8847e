import { getLocales, usesMetricSystem } from 'react-native-localize';
import type { DeviceLocale } from '../services/app-services';

export const locale: DeviceLocale = {
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  usesMetricSystem,
};
