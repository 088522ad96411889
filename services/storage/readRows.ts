import AsyncStorage from '@react-native-async-storage/async-storage';

export async function listKeys(keyPrefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}

export async function readRows(keyPrefix: string): Promise<Map<string, string>> {
  const pairs = await AsyncStorage.multiGet(await listKeys(keyPrefix));
  return new Map(pairs.flatMap(([key, value]) => (value === null ? [] : [[key, value] as const])));
}
