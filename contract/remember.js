/** `compute`, run once for each different key. */
export const remember = (compute, known = new Map()) => {
  return key => {
    let result = known.get(key);
    if (result === undefined && !known.has(key)) {
      result = compute(key);
      known.set(key, result);
    }
    return result;
  };
};

/** The same for an object that never changes, for as long as it lives. */
export const keptWith = compute => remember(compute, new WeakMap());
