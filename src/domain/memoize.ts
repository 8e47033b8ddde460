/** Caches `calculate` by the identity of its argument. An entry is freed together with its argument. */
export function memoizeByIdentity<Argument extends object, Value>(
  calculate: (argument: Argument) => Value,
): (argument: Argument) => Value {
  const cache = new WeakMap<Argument, Value>();
  return (argument) => {
    let value = cache.get(argument);
    if (value === undefined) {
      value = calculate(argument);
      cache.set(argument, value);
    }
    return value;
  };
}
