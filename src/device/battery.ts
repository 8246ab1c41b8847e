import { getBatteryLevelSync } from 'react-native-device-info';
import type { BatteryService } from '../services/sharing/sharing-services';

export const battery: BatteryService = {
  getLevelPct() {
    // The level is 0 to 1, or -1 when unknown.
    const level = getBatteryLevelSync();
    return level >= 0 ? Math.round(level * 100) : null;
  },
};
