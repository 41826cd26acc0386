import pLimit from 'p-limit';

import { commonStrings } from '@/constants/strings/common';
import type { KeyValueStorage } from '@/lib/services/KeyValueStorage';
import { parseJson } from '@/lib/text/parseJson';

import type { ToastStore } from './toastStore';

export interface PersistenceDependencies {
  keyValueStorage: KeyValueStorage;
  toast: ToastStore;
}

interface PersistedValueOptions<T> {
  /** Storage key without the `pagewren:` prefix. */
  name: string;
  /** Validates stored JSON. Receives `undefined` when the value is missing or malformed. */
  parseValue(storedValue: unknown): T;
  /** Called with the loaded value, and after each successful write. */
  onChange(value: T): void;
}

export interface PersistedValue<T> {
  loadValue(): Promise<void>;
  /** Writes first and calls `onChange` after. On failure, shows a toast and resolves `false`. */
  updateValue(getNextValue: (value: T) => T): Promise<boolean>;
}

/** One JSON value in key-value storage, with serialized reads and writes. */
export function createPersistedValue<T>(
  { keyValueStorage, toast }: PersistenceDependencies,
  { name, parseValue, onChange }: PersistedValueOptions<T>
): PersistedValue<T> {
  const key = `pagewren:${name}`;
  const enqueueTask = pLimit(1);
  let cachedValue: T | undefined;

  // A failed read is not cached, so an update never overwrites a value that it could not read.
  async function readValue(): Promise<T> {
    cachedValue ??= parseValue(parseJson((await keyValueStorage.getItem(key)) ?? ''));
    return cachedValue;
  }

  async function writeValue(getNextValue: (value: T) => T): Promise<boolean> {
    try {
      const value = await readValue();
      const nextValue = getNextValue(value);
      if (nextValue === value) return true;
      await keyValueStorage.setItem(key, JSON.stringify(nextValue));
      cachedValue = nextValue;
    } catch {
      toast.getState().showError(commonStrings.storage.writeFailed);
      return false;
    }
    onChange(cachedValue);
    return true;
  }

  return {
    loadValue: () =>
      enqueueTask(async () => onChange(await readValue().catch(() => parseValue(undefined)))),
    updateValue: (getNextValue) => enqueueTask(() => writeValue(getNextValue)),
  };
}
