import type { AlertKind } from '@crewlight/client-core/api/generated-api';
import {
  BatteryLow,
  ClockAlert,
  LogIn,
  LogOut,
  WifiOff,
  type LucideIcon,
} from 'lucide-react';

export const ALERT_ICONS: Record<AlertKind, LucideIcon> = {
  geofenceEntered: LogIn,
  geofenceLeft: LogOut,
  unitOffline: WifiOff,
  lowBattery: BatteryLow,
  taskOverdue: ClockAlert,
};
