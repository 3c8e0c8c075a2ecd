import type {KeyValueStorage} from '@/device';

/** Returns undefined when the entry under `key` is missing, is not JSON or fails `isValid`. */
export function readStoredJson<Value>(
  storage: KeyValueStorage,
  key: string,
  isValid: (value: unknown) => value is Value,
): Value | undefined {
  try {
    const value: unknown = JSON.parse(storage.getString(key) ?? '');
    return isValid(value) ? value : undefined;
  } catch {
    return undefined;
  }
}
