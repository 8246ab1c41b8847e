import type { TFunction } from 'i18next';
import { NO_BREAK_SPACE } from './text';

export const METERS_PER_MILE = 1_609.344;
export const METERS_PER_FOOT = 0.3048;

export type DistanceUnit = 'kilometers' | 'miles';

/** A formatted number and its unit, separate so that a view can style them differently. */
export interface Quantity {
  value: string;
  unit: string;
}

/** A line can break between two quantities, but not between a number and its unit. */
export function joinQuantities(...quantities: Quantity[]): string {
  return quantities
    .map(({ value, unit }) => value + NO_BREAK_SPACE + unit)
    .join(' ');
}

export function createQuantityFormatters(
  t: TFunction,
  language: string,
  distanceUnit: DistanceUnit,
) {
  const isMetric = distanceUnit === 'kilometers';
  const integerFormat = new Intl.NumberFormat(language, {
    maximumFractionDigits: 0,
  });
  const decimalFormat = new Intl.NumberFormat(language, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const unitNames = t('format.unit', { returnObjects: true });

  function formatInteger(value: number): string {
    return integerFormat.format(value);
  }

  function getDistanceQuantity(distanceM: number): Quantity {
    const shortDistance = isMetric ? distanceM : distanceM / METERS_PER_FOOT;
    if (Math.round(shortDistance) < 1_000) {
      return {
        value: formatInteger(shortDistance),
        unit: isMetric ? unitNames.meter : unitNames.foot,
      };
    }
    const longDistance = distanceM / (isMetric ? 1_000 : METERS_PER_MILE);
    const numberFormat =
      Math.round(longDistance) < 1_000 ? decimalFormat : integerFormat;
    return {
      value: numberFormat.format(longDistance),
      unit: isMetric ? unitNames.kilometer : unitNames.mile,
    };
  }

  function getSpeedQuantity(speedKmh: number): Quantity {
    return isMetric
      ? { value: formatInteger(speedKmh), unit: unitNames.kilometersPerHour }
      : {
          value: formatInteger((speedKmh * 1_000) / METERS_PER_MILE),
          unit: unitNames.milesPerHour,
        };
  }

  /** Returns seconds below one minute, otherwise hours and minutes. */
  function getDurationQuantities(durationS: number): Quantity[] {
    if (durationS >= 1 && Math.round(durationS) < 60) {
      return [{ value: formatInteger(durationS), unit: unitNames.second }];
    }
    const totalMinutes = Math.max(0, Math.round(durationS / 60));
    const hourCount = Math.floor(totalMinutes / 60);
    const minuteCount = totalMinutes % 60;
    const hours = { value: formatInteger(hourCount), unit: unitNames.hour };
    const minutes = { value: String(minuteCount), unit: unitNames.minute };
    if (hourCount === 0) {
      return [minutes];
    }
    return minuteCount === 0 ? [hours] : [hours, minutes];
  }

  function formatDuration(durationS: number): string {
    return joinQuantities(...getDurationQuantities(durationS));
  }

  return {
    getDistanceQuantity,
    getSpeedQuantity,
    getDurationQuantities,
    formatInteger,
    formatDistance: (distanceM: number) =>
      joinQuantities(getDistanceQuantity(distanceM)),
    formatSpeed: (speedKmh: number) =>
      joinQuantities(getSpeedQuantity(speedKmh)),
    formatDuration,
    /** At least one minute, for a figure that is not accurate to seconds. */
    formatApproximateDuration: (durationS: number) =>
      formatDuration(Math.max(durationS, 60)),
  };
}
