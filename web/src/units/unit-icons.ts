import type { Unit } from '@crewlight/client-core/api/generated-api';
import type { UnitDescription } from '@crewlight/client-core/units/unit-description';
import {
  Battery,
  BatteryFull,
  BatteryLow,
  BatteryMedium,
  RadioTower,
  Satellite,
  Smartphone,
  type LucideIcon,
} from 'lucide-react';

const FULL_BATTERY_PCT = 70;

export const SOURCE_ICONS: Record<Unit['source'], LucideIcon> = {
  app: Smartphone,
  tracker: Satellite,
  network: RadioTower,
};

export function getBatteryIcon({
  batteryPct,
  isBatteryLow,
}: UnitDescription): LucideIcon {
  if (batteryPct === null) {
    return Battery;
  }
  if (isBatteryLow) {
    return BatteryLow;
  }
  return batteryPct < FULL_BATTERY_PCT ? BatteryMedium : BatteryFull;
}
