const nameShares = async (sql, ownerships, otherOwners) => {
  const shares = await sql.all(
    `SELECT value ->> 'ownerId' AS ownerId, name, value ->> 'sharePercent' AS sharePercent
     FROM json_each(?) LEFT JOIN owners ON owners.id = ownerId
     ORDER BY sharePercent DESC, sortKey`,
    JSON.stringify(ownerships),
  );
  return shares.map(share => ({
    ...share,
    name: share.name ?? otherOwners.find(({id}) => id === share.ownerId)?.name,
  }));
};

/**
 * A field's value for display: if it holds shares, each gets its owner's name,
 * from the copy or else from `otherOwners`.
 */
export const withOwnerNames = async (sql, field, value, otherOwners = []) => {
  if (field === 'earlierShares') {
    const history = [];
    for (const {until, ownerships} of value) {
      history.push({
        until,
        ownerships: await nameShares(sql, ownerships, otherOwners),
      });
    }
    return history;
  }
  return field === 'ownerships' ? nameShares(sql, value, otherOwners) : value;
};
