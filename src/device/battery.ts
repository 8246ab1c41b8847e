import { getBatteryLevelSync } from 'react-native-device-info';
import type { BatteryService } from '../services/sharing/sharing-services';

export const battery: BatteryService = {
  getLevelPct() {
    // The level is a fraction. An unknown level is -1 on iOS and 0 on Android.
    const level = getBatteryLevelSync();
    return level > 0 ? Math.round(level * 100) : null;
  },
};
