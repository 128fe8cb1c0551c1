import {findSnapshotProblems} from '../../../contract/snapshot.js';
import {Failure} from '../failure.js';

const findDamage = text => {
  try {
    const [problem] = findSnapshotProblems(JSON.parse(text));
    return problem && new Failure('brokenSnapshot', {reason: problem.message});
  } catch (cause) {
    return new Failure('cutShort', {cause});
  }
};

/**
 * SQLite's constraints stop a bad snapshot but cannot say where it is bad, so
 * only then is it read again, the slow way, to name the record.
 */
export const explainingFaults = (text, loading) =>
  loading.catch(error => {
    const isUnexplained =
      !(error instanceof Failure) || error.code === 'storage';
    throw (isUnexplained && findDamage(text)) || error;
  });
