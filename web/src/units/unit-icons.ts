import type { Unit } from '@crewlight/client-core/api/generated-api';
import type { BatteryState } from '@crewlight/client-core/units/unit-description';
import {
  Battery,
  BatteryFull,
  BatteryLow,
  BatteryMedium,
  RadioTower,
  Satellite,
  Smartphone,
  Van,
  type LucideIcon,
} from 'lucide-react';

export const SOURCE_ICONS: Record<Unit['source'], LucideIcon> = {
  app: Smartphone,
  tracker: Satellite,
  network: RadioTower,
};

export const BATTERY_ICONS: Record<BatteryState, LucideIcon> = {
  unknown: Battery,
  low: BatteryLow,
  medium: BatteryMedium,
  full: BatteryFull,
};

/** The `icon` of an Avatar. A person has none, and shows initials. */
export const KIND_ICONS: Partial<Record<Unit['kind'], LucideIcon>> = {
  vehicle: Van,
};
