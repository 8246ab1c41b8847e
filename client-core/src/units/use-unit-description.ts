import { useTranslation } from 'react-i18next';
import type { Unit } from '../api/generated-api';
import { SECOND_MS } from '../format/durations';
import { useFormatters } from '../format/formatters';
import { useAddress } from '../geo/use-address';
import { useServerTimeMs } from '../hooks/use-server-time';
import { describeUnit, type UnitDescription } from './unit-description';

const AGE_REFRESH_INTERVAL_MS = 20 * SECOND_MS;

export function useUnitDescription(unit: Unit): UnitDescription {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const nowMs = useServerTimeMs(AGE_REFRESH_INTERVAL_MS);
  return describeUnit(unit, { t, formatters, nowMs });
}

/**
 * Returns the address of the last fix, or "Approximate, within 800 m of …".
 * Returns null without a fix and during the first lookup.
 */
export function useUnitAddress({ lastFix }: Unit): string | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { address, addressText } = useAddress(lastFix);
  if (!lastFix || lastFix.isDrawn || addressText === null) {
    return addressText;
  }
  return t('units.approximate', {
    distance: formatDistance(lastFix.accuracyM),
    address: address?.name ?? addressText,
  });
}
