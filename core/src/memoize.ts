/** Caches by argument without eviction, so `compute` must have a small, bounded domain. */
export function memoize<Key, Value extends object | string>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}
