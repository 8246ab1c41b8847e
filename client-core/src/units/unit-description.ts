import type { TFunction } from 'i18next';
import type { Unit } from '../api/generated-api';
import type { Formatters } from '../format/formatters';
import { STATUS_COLORS } from './unit-status';

const LOW_BATTERY_PCT = 20;
const FULL_BATTERY_PCT = 80;

interface DescriptionContext {
  t: TFunction;
  formatters: Formatters;
  nowMs: number;
}

/** Returns why the unit is not reporting, when that is by choice and not a fault. */
function getInactivityLabel(
  { sharing, consentState, archivedAt }: Unit,
  t: TFunction,
): string | null {
  if (archivedAt) {
    return t('units.removed');
  }
  if (consentState && consentState !== 'granted') {
    return t(`units.consent.${consentState}`);
  }
  return sharing && sharing.state !== 'onShift'
    ? t(`units.sharing.${sharing.state}`)
    : null;
}

function getShiftLabel(
  { sharing }: Unit,
  { t, formatters, nowMs }: DescriptionContext,
): string | null {
  return sharing?.shiftStartedAt
    ? t('units.sharing.onShift', {
        since: formatters.formatSince(sharing.shiftStartedAt, nowMs),
      })
    : null;
}

function getLastSeenLabel(
  { lastFix }: Unit,
  { t, formatters, nowMs }: DescriptionContext,
): string {
  if (!lastFix) {
    return t('units.neverReported');
  }
  return t('units.lastSeen', {
    age: formatters.formatInlineAge(lastFix.recordedAt, nowMs),
  });
}

export type BatteryState = 'unknown' | 'low' | 'medium' | 'full';

function getBatteryState(batteryPct: number | null): BatteryState {
  if (batteryPct === null) {
    return 'unknown';
  }
  if (batteryPct < LOW_BATTERY_PCT) {
    return 'low';
  }
  return batteryPct < FULL_BATTERY_PCT ? 'medium' : 'full';
}

/** Returns a unit's display text. A label is null when it does not apply or is unknown. */
export function describeUnit(unit: Unit, context: DescriptionContext) {
  const { t, formatters, nowMs } = context;
  const { lastFix, status } = unit;
  const batteryPct = lastFix?.batteryPct ?? null;
  const batteryState = getBatteryState(batteryPct);
  // An old speed would suggest that an offline unit is still driving.
  const speedKmh = status === 'offline' ? null : (lastFix?.speedKmh ?? null);
  const inactivityLabel = getInactivityLabel(unit, t);
  return {
    kindLabel: t(`units.kind.${unit.kind}`),
    sourceLabel: t(`units.source.${unit.source}`),
    statusLabel: t(`units.status.${status}`),
    statusColor: STATUS_COLORS[status],
    /** "Paused", "Off shift" or "Waiting for consent". */
    inactivityLabel,
    /** `inactivityLabel`, or "On shift since 08:00". */
    sharingLabel: inactivityLabel ?? getShiftLabel(unit, context),
    /** "4 min ago" */
    ageLabel: lastFix
      ? formatters.formatAge(lastFix.recordedAt, nowMs)
      : t('units.neverReported'),
    /** "Last seen 4 min ago" */
    lastSeenLabel: getLastSeenLabel(unit, context),
    speed: speedKmh === null ? null : formatters.getSpeedQuantity(speedKmh),
    speedLabel: speedKmh === null ? null : formatters.formatSpeed(speedKmh),
    batteryState,
    batteryLabel:
      batteryPct === null
        ? null
        : t('units.batteryLevel', { percent: batteryPct }),
    isBatteryLow: batteryState === 'low',
    accuracyLabel:
      lastFix &&
      t('units.accuracyRadius', {
        distance: formatters.formatDistance(lastFix.accuracyM),
      }),
    /** The last fix is too coarse to draw. useUnitAddress returns its text. */
    isApproximate: lastFix?.isDrawn === false,
  };
}

export type UnitDescription = ReturnType<typeof describeUnit>;
