import type { AlertKind } from '@crewlight/client-core/api/generated-api';
import type { LucideIcon } from 'lucide-react-native';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import WifiOff from 'lucide-react-native/icons/wifi-off';

export const ALERT_ICONS: Record<AlertKind, LucideIcon> = {
  geofenceEntered: LogIn,
  geofenceLeft: LogOut,
  unitOffline: WifiOff,
  lowBattery: BatteryLow,
  taskOverdue: ClockAlert,
};
