import type { Persistor } from 'redux-persist';
import type { AppServices } from '../services/app-services';

/** Returns the redux-persist options that save to the key-value storage. */
export function createStorageConfig({
  keyValueStorage,
  crashReporter,
}: AppServices) {
  return {
    key: 'root',
    storage: {
      getItem: (itemKey: string) =>
        Promise.resolve(keyValueStorage.getItem(itemKey)),
      setItem: (itemKey: string, value: string) =>
        Promise.resolve(keyValueStorage.setItem(itemKey, value)),
      removeItem: (itemKey: string) =>
        Promise.resolve(keyValueStorage.removeItem(itemKey)),
    },
    // Reads are synchronous, so rehydration needs no timeout.
    timeout: 0,
    writeFailHandler: crashReporter.recordError,
  };
}

export function waitForRehydration(persistor: Persistor): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = persistor.subscribe(() => {
      if (persistor.getState().bootstrapped) {
        unsubscribe();
        resolve();
      }
    });
  });
}
