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

/** A stable sort by a text, and a quick one where many members have the same. */
export const inOrderOf = (members, textOf) => {
  const groups = groupBy(members, textOf);
  const ordered = [];
  for (const text of [...groups.keys()].sort()) {
    groups.get(text).forEach(member => ordered.push(member));
  }
  return ordered;
};
