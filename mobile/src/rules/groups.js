/** Records gathered by `keyOf`, in the order of their first. One without a key stays alone. */
export const gather = (records, keyOf) => {
  const groups = new Map();
  for (const record of records) {
    const key = keyOf(record) || record;
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(record);
  }
  return [...groups.values()];
};
