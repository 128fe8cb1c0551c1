import {v4 as uuid} from 'react-native-uuid/dist/v4.js';

// Table and column names always come from code. Values are always bound.

const asColumnValue = value =>
  value !== null && typeof value === 'object'
    ? JSON.stringify(value)
    : value ?? null;

export const insertRow = (sql, table, values) => {
  const columns = Object.keys(values);
  return sql.run(
    `INSERT INTO ${table} (${columns}) VALUES (${columns.map(() => '?')})`,
    ...Object.values(values).map(asColumnValue),
  );
};

export const updateRows = (sql, table, values, condition, ...params) =>
  sql.run(
    `UPDATE ${table} SET ${Object.keys(values).map(name => `${name} = ?`)}
     WHERE ${condition}`,
    ...Object.values(values).map(asColumnValue),
    ...params,
  );

export const updateRow = (sql, table, id, values) =>
  updateRows(sql, table, values, 'id = ?', id);

export const deleteRow = (sql, table, id) =>
  sql.run(`DELETE FROM ${table} WHERE id = ?`, id);

export const countRows = async (sql, table, condition) =>
  (
    await sql.get(
      `SELECT count(*) AS count FROM ${table} ${
        condition ? `WHERE ${condition}` : ''
      }`,
    )
  ).count;

/** The bytes come from SQLite, because Math.random has collided on Hermes. */
export const newId = async sql => {
  const {bytes} = await sql.get('SELECT hex(randomblob(16)) AS bytes');
  return uuid({random: bytes.match(/../g).map(byte => parseInt(byte, 16))});
};
