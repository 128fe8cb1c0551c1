import {findEntryProblems} from '../../../contract/entries.js';
import {postPassword} from '../api/login.js';
import {getStatus} from '../api/status.js';
import {Failure} from '../failure.js';
import {runSessionTask} from './sessionTask.js';
import {refuseProblems} from './validation.js';

/** Resolves to whether the relay took one of `candidates` for the present password. */
const sendChange = async (request, [password, ...others], newPassword) => {
  try {
    await postPassword(request, {password, newPassword});
    return true;
  } catch (failure) {
    if (failure.refusal?.error === 'wrong_password') {
      return others.length > 0 && sendChange(request, others, newPassword);
    }
    if (failure.refusal?.error === 'not_found') {
      throw new Failure('relayTooOld');
    }
    throw failure.refusal
      ? failure
      : new Failure('passwordInDoubt', {cause: failure});
  }
};

/**
 * Changes the password of the user now signed in, on the relay and for offline sign-in.
 * `inDoubt` lists the new passwords of earlier tries that the relay may have taken.
 */
export const changeOwnPassword = async (runtime, typed, inDoubt = []) => {
  const {password, newPassword, repeatedPassword} = typed;
  refuseProblems([
    ...findEntryProblems('passwordChange', typed),
    ...(repeatedPassword === newPassword
      ? []
      : [{field: 'repeatedPassword', code: 'passwordsDiffer'}]),
  ]);

  await runSessionTask(runtime, async ({request, session}) => {
    // Or the hash of the old password could be saved after the change.
    await runtime.logins.whenHashed();
    // A request that fails looks the same whether or not it arrived, so a harmless one goes first.
    await getStatus(request);
    if (!(await sendChange(request, [password, ...inDoubt], newPassword))) {
      refuseProblems([{field: 'password', code: 'wrongPassword'}]);
    }
    // The old hash goes at once, since the new one takes seconds on a phone.
    await runtime.logins.update(session, {hash: undefined});
    await runtime.logins.addHash(session, newPassword);
  });
};
