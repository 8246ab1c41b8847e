import type { TFunction } from 'i18next';
import { createContext, useContext } from 'react';
import {
  createQuantityFormatters,
  type DistanceUnit,
} from './quantity-formatters';
import { createTimeFormatters } from './time-formatters';

interface FormatterOptions {
  t: TFunction;
  language: string;
  timeZone: string;
  distanceUnit: DistanceUnit;
}

export function createFormatters({
  t,
  language,
  timeZone,
  distanceUnit,
}: FormatterOptions) {
  return {
    ...createTimeFormatters(t, language, timeZone),
    ...createQuantityFormatters(t, language, distanceUnit),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

/** Each client provides one memoized instance, because Intl formats are slow to construct. */
export const FormattersContext = createContext<Formatters | null>(null);

export function useFormatters(): Formatters {
  const formatters = useContext(FormattersContext);
  if (!formatters) {
    throw new Error('useFormatters requires a FormattersContext provider');
  }
  return formatters;
}
