export const addTo = (groups, key, member) =>
  groups.has(key) ? groups.get(key).push(member) : groups.set(key, [member]);

/** A Map from each key to its members, both in their first order. */
export const groupBy = (members, keyOf) => {
  const groups = new Map();
  for (const member of members) {
    addTo(groups, keyOf(member), member);
  }
  return groups;
};
