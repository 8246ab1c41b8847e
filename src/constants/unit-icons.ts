import type { PositionSource } from '@crewlight/client-core/api/generated-api';
import type { BatteryState } from '@crewlight/client-core/units/unit-description';
import type { LucideIcon } from 'lucide-react-native';
import Battery from 'lucide-react-native/icons/battery';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Satellite from 'lucide-react-native/icons/satellite';
import Smartphone from 'lucide-react-native/icons/smartphone';

export const SOURCE_ICONS: Record<PositionSource, LucideIcon> = {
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
