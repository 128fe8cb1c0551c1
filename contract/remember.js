/** `compute`, run once for each different key. */
export const remember = (compute, known = new Map()) => {
  return key => {
    if (!known.has(key)) {
      known.set(key, compute(key));
    }
    return known.get(key);
  };
};
