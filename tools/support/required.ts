/** The entry of a map that was filled earlier in the same run. */
export function required<Key, Value>(map: Map<Key, Value>, key: Key): Value {
  const value = map.get(key);
  if (value === undefined) throw new Error(`Nothing was made for ${String(key)}.`);
  return value;
}
