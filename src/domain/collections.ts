export function groupBy<Value, Key>(
  values: Iterable<Value>,
  getKey: (value: Value) => Key,
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

/** The value that would sort first. */
export function findFirst<Value>(
  values: Iterable<Value>,
  compare: (left: Value, right: Value) => number,
): Value | null {
  let first: Value | null = null;
  for (const value of values) {
    if (first === null || compare(value, first) < 0) first = value;
  }
  return first;
}

/** The old and new versions of every value that was added, replaced or removed, by reference equality. */
export function listChangedValues<Value>(
  previous: ReadonlyMap<string, Value>,
  current: ReadonlyMap<string, Value>,
): Value[] {
  const changed: Value[] = [];
  if (previous === current) return changed;
  let sharedKeyCount = 0;
  current.forEach((value, key) => {
    const previousValue = previous.get(key);
    if (previousValue !== undefined) sharedKeyCount += 1;
    if (previousValue === value) return;
    changed.push(value);
    if (previousValue !== undefined) changed.push(previousValue);
  });
  if (sharedKeyCount < previous.size) {
    previous.forEach((value, key) => {
      if (!current.has(key)) changed.push(value);
    });
  }
  return changed;
}
