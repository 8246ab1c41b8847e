import type { PositionSource } from '@crewlight/client-core/api/generated-api';
import type { LucideIcon } from 'lucide-react-native';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Satellite from 'lucide-react-native/icons/satellite';
import Smartphone from 'lucide-react-native/icons/smartphone';

export const SOURCE_ICONS: Record<PositionSource, LucideIcon> = {
  app: Smartphone,
  tracker: Satellite,
  network: RadioTower,
};
