import {openAsync} from '@op-engineering/op-sqlite';

/** Opens the local copy and gives a function that runs one statement on it. */
export const connect = async () => {
  const database = await openAsync({name: 'horse-trainer.sqlite'});
  return async (statement, params) =>
    (await database.execute(statement, params)).rows;
};
