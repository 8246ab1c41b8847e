import type { TFunction } from 'i18next';

const DAYS_PER_YEAR = 365;
const PRESET_DAY_COUNTS = [
  30,
  90,
  180,
  DAYS_PER_YEAR,
  2 * DAYS_PER_YEAR,
  5 * DAYS_PER_YEAR,
];

/** Null means that history is kept indefinitely. */
export function formatRetention(
  t: TFunction,
  retentionDays: number | null,
): string {
  if (retentionDays === null) {
    return t('admin.company.retention.unlimited');
  }
  return retentionDays % DAYS_PER_YEAR === 0
    ? t('admin.company.retention.years', {
        count: retentionDays / DAYS_PER_YEAR,
      })
    : t('format.days', { count: retentionDays });
}

/** Returns the presets, plus `currentDays` when it was set to another value through the API. */
export function getRetentionOptions(t: TFunction, currentDays: number | null) {
  const dayCounts = new Set(PRESET_DAY_COUNTS);
  if (currentDays !== null) {
    dayCounts.add(currentDays);
  }
  const sortedDayCounts = [...dayCounts].sort(
    (first, second) => first - second,
  );
  return [...sortedDayCounts, null].map(value => ({
    value,
    label: formatRetention(t, value),
  }));
}
