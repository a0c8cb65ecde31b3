import AsyncStorage from '@react-native-async-storage/async-storage';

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
