import type {
  KeyValueStorage,
  SecureStorage,
} from '../../src/services/app-services';

interface MemoryStorage extends KeyValueStorage {
  getValues: () => Record<string, string>;
}

export function createMemoryStorage(
  initialValues: Record<string, string> = {},
): MemoryStorage {
  const values = new Map(Object.entries(initialValues));
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: key => void values.delete(key),
    getValues: () => Object.fromEntries(values),
  };
}

/** Stores the values in `storage`, unencrypted. */
export function createFakeSecureStorage(
  storage: KeyValueStorage,
): SecureStorage {
  return {
    getItem: key => Promise.resolve(storage.getItem(key)),
    setItem: (key, value) => Promise.resolve(storage.setItem(key, value)),
    removeItem: key => Promise.resolve(storage.removeItem(key)),
  };
}
