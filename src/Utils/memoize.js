function memoizeWith(cache, compute) {
  return key => {
    let result = cache.get(key);
    if (result === undefined) {
      result = compute(key);
      cache.set(key, result);
    }
    return result;
  };
}

/** Never evicts, so `compute` must have a small domain, such as months. */
export function memoizeByValue(compute) {
  return memoizeWith(new Map(), compute);
}

/** For immutable objects; an entry is collected with its key. */
export function memoizeByReference(compute) {
  return memoizeWith(new WeakMap(), compute);
}
