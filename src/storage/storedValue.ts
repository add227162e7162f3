import { useMemo, useSyncExternalStore } from 'react';
import { createMMKV } from 'react-native-mmkv';

export const mmkv = createMMKV({ id: 'dormer' });

interface StoredValue<Value> {
  get(): Value | undefined;
  set(value: Value): void;
  remove(): void;
  getJson(): string | undefined;
  setJson(json: string): void;
}

let currentAccountId: string | undefined;

function getAccountPrefix(accountId: string): string {
  return `account.${accountId}.`;
}

function parseValue<Value>(json: string | undefined): Value | undefined {
  return json === undefined ? undefined : (JSON.parse(json) as Value);
}

function createStoredValue<Value>(getKey: () => string | undefined): StoredValue<Value> {
  function getJson(): string | undefined {
    const key = getKey();
    return key && mmkv.getString(key);
  }

  function setJson(json: string): void {
    const key = getKey();
    if (key) mmkv.set(key, json);
  }

  return {
    getJson,
    setJson,
    get: () => parseValue<Value>(getJson()),
    set: (value) => setJson(JSON.stringify(value)),
    remove() {
      const key = getKey();
      if (key) mmkv.remove(key);
    },
  };
}

/** A JSON value that outlives sign-out. Increment `version` when the shape of `Value` changes. */
export function defineDeviceValue<Value>(name: string, version = 1): StoredValue<Value> {
  return createStoredValue(() => `device.${name}.v${version}`);
}

/** A JSON value of the signed-in account. While nobody is signed in, it is empty and read-only. */
export function defineAccountValue<Value>(name: string, version = 1): StoredValue<Value> {
  return createStoredValue(
    () => currentAccountId && `${getAccountPrefix(currentAccountId)}${name}.v${version}`,
  );
}

export function selectStorageAccount(accountId: string | undefined): void {
  currentAccountId = accountId;
}

export function clearAccountStorage(accountId: string): void {
  const keys = mmkv.getAllKeys().filter((key) => key.startsWith(getAccountPrefix(accountId)));
  keys.forEach((key) => mmkv.remove(key));
  // MMKV appends to its file; removed values stay on disk until it is compacted.
  mmkv.trim();
}

function subscribeToChanges(listener: () => void): () => void {
  const subscription = mmkv.addOnValueChangedListener(listener);
  return () => subscription.remove();
}

/** Returns the current value, and renders again when it changes. */
export function useStoredValue<Value>(storedValue: StoredValue<Value>): Value | undefined {
  const json = useSyncExternalStore(subscribeToChanges, storedValue.getJson);
  return useMemo(() => parseValue<Value>(json), [json]);
}
