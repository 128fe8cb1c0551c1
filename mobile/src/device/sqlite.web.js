import {openAsync} from '@op-engineering/op-sqlite';

/** Gives a function that runs one statement on the named database. */
export const openDatabase = async name => {
  const database = await openAsync({name});
  return async (statement, params) =>
    (await database.execute(statement, params)).rows;
};

export const connect = () => openDatabase('horse-trainer.sqlite');
