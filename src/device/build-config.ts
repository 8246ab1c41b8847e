import Config from 'react-native-config';

const DEVELOPMENT_SERVER_URL = 'http://localhost:3000';

export const GOOGLE_MAPS_API_KEY = Config.GOOGLE_MAPS_API_KEY;

export function getServerUrl(): string {
  const serverUrl = Config.SERVER_URL || DEVELOPMENT_SERVER_URL;
  if (!__DEV__ && !serverUrl.startsWith('https://')) {
    throw new Error(
      `SERVER_URL must start with https:// in a release build, received ${serverUrl}`,
    );
  }
  return serverUrl.replace(/\/+$/, '');
}
