/** `compute`, run once for each different key. */
export const remember = (compute, known = new Map()) => {
  return key => {
    if (!known.has(key)) {
      known.set(key, compute(key));
    }
    return known.get(key);
  };
};

/** The same for an object that never changes, for as long as it lives. */
export const keptWith = compute => remember(compute, new WeakMap());
