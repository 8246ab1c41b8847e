import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStorage } from '../services/app-services';

/** Items stay readable while the phone is locked, because uploads continue then. */
const ITEM_OPTIONS = {
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

export const secureStorage: SecureStorage = {
  async getItem(key) {
    const item = await getGenericPassword({ service: key });
    return item ? item.password : null;
  },
  async setItem(key, value) {
    await setGenericPassword(key, value, { ...ITEM_OPTIONS, service: key });
  },
  async removeItem(key) {
    await resetGenericPassword({ service: key });
  },
};

export async function clearSecureStorage(): Promise<void> {
  for (const key of await getAllGenericPasswordServices()) {
    await secureStorage.removeItem(key);
  }
}
