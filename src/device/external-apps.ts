import { Linking, Share } from 'react-native';
import type { ExternalApps } from '../services/app-services';

export const externalApps: ExternalApps = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async openUrl(url) {
    await Linking.openURL(url);
  },
};
