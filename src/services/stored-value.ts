import type { KeyValueStorage } from './app-services';

export interface StoredValue<Value> {
  read(): Value;
  write(value: Value): void;
}

/** Keeps no copy in memory, so two instances of one key cannot disagree. */
export function createStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  defaultValue: Value,
): StoredValue<Value> {
  return {
    read() {
      const json = storage.getItem(key);
      return json === null ? defaultValue : (JSON.parse(json) as Value);
    },
    write: value => storage.setItem(key, JSON.stringify(value)),
  };
}
