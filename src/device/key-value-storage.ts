import { createMMKV, deleteMMKV, existsMMKV } from 'react-native-mmkv';
import { v4 as generateUuid } from 'uuid';
import type { KeyValueStorage } from '../services/app-services';
import { clearSecureStorage, secureStorage } from './secure-storage';

const STORAGE_ID = 'crewlight';
const ENCRYPTION_KEY_NAME = 'storageEncryptionKey';

async function getOrCreateEncryptionKey(): Promise<string> {
  const storedKey = await secureStorage.getItem(ENCRYPTION_KEY_NAME);
  if (storedKey !== null) {
    return storedKey;
  }
  // A file whose key is lost cannot be read.
  deleteMMKV(STORAGE_ID);
  // 32 hexadecimal digits: 122 random bits, at the key length limit of AES-256.
  const encryptionKey = generateUuid().replaceAll('-', '');
  await secureStorage.setItem(ENCRYPTION_KEY_NAME, encryptionKey);
  return encryptionKey;
}

export async function openKeyValueStorage(): Promise<KeyValueStorage> {
  // The iOS Keychain outlives an uninstall.
  if (!existsMMKV(STORAGE_ID)) {
    await clearSecureStorage();
  }
  const mmkv = createMMKV({
    id: STORAGE_ID,
    encryptionKey: await getOrCreateEncryptionKey(),
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  });
  return {
    getItem: key => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: key => void mmkv.remove(key),
  };
}
