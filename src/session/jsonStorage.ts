import type { KeyValueStore } from '../services/services';

export async function readJsonItem<TValue>(
  keyValueStore: KeyValueStore,
  key: string,
): Promise<TValue | null> {
  const json = await keyValueStore.getItem(key);
  return json === null ? null : (JSON.parse(json) as TValue);
}

export function writeJsonItem(
  keyValueStore: KeyValueStore,
  key: string,
  value: unknown,
): Promise<void> {
  return keyValueStore.setItem(key, JSON.stringify(value));
}
