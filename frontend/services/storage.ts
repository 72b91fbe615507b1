import AsyncStorage from '@react-native-async-storage/async-storage';

// Every key ends in the version of its format, such as `settings:v1`.

export async function readStored<Value>(key: string): Promise<Value | undefined> {
  const json = await AsyncStorage.getItem(key);
  return json === null ? undefined : (JSON.parse(json) as Value);
}

export function writeStored(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}

export function removeStored(key: string): Promise<void> {
  return AsyncStorage.removeItem(key);
}

export function listStoredKeys(): Promise<readonly string[]> {
  return AsyncStorage.getAllKeys();
}

/** Returns the key of a value that belongs to one account, and that sign-out removes. */
export function buildAccountKey(accountId: string, name: string): string {
  return `account:${accountId}:${name}`;
}

export async function removeAccountData(accountId: string): Promise<void> {
  const keys = await listStoredKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(buildAccountKey(accountId, ''))));
}
