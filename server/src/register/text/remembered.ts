type Memory<Key, Value> = { get(key: Key): Value | undefined; set(key: Key, value: Value): void };

/** Works a value out the first time that its key comes up. */
export function remembered<Key, Value>(
  memory: Memory<Key, Value>,
  key: Key,
  workOut: () => Value,
): Value {
  const value = memory.get(key) ?? workOut();
  memory.set(key, value);
  return value;
}
