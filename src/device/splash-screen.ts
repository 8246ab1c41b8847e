import { hide } from 'react-native-bootsplash';
import type { SplashScreen } from '../services/app-services';

export const splashScreen: SplashScreen = {
  hide: () => hide({ fade: true }),
};
