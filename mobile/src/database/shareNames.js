/** Several lists of shares, each largest first and with its owners' names. */
const nameShares = async (sql, lists, otherOwners) => {
  const rows = await sql.all(
    `SELECT list.key AS place, share.value ->> 'ownerId' AS ownerId, name,
       share.value ->> 'sharePercent' AS sharePercent
     FROM json_each(?) AS list, json_each(list.value) AS share
     LEFT JOIN owners ON owners.id = ownerId
     ORDER BY sharePercent DESC, sortKey`,
    JSON.stringify(lists),
  );
  const named = lists.map(() => []);
  for (const {place, ownerId, name, sharePercent} of rows) {
    named[place].push({
      ownerId,
      name: name ?? otherOwners.find(({id}) => id === ownerId)?.name,
      sharePercent,
    });
  }
  return named;
};

/**
 * A field's value for display: if it holds shares, each gets its owner's name,
 * from the copy or else from `otherOwners`.
 */
export const withOwnerNames = async (sql, field, value, otherOwners = []) => {
  if (field === 'earlierShares') {
    const lists = value.map(({ownerships}) => ownerships);
    const named = await nameShares(sql, lists, otherOwners);
    return value.map(({until}, place) => ({until, ownerships: named[place]}));
  }
  return field === 'ownerships'
    ? (await nameShares(sql, [value], otherOwners))[0]
    : value;
};
