import {Failure} from '../failure.js';
import {sessionOf} from './phone.js';
import {endSession} from './signIn.js';

/**
 * Runs `work` on behalf of the user now signed in. Once that user is gone, or
 * the task is cancelled, its calls are cut off and its writes roll back.
 */
export const runSessionTask = async (
  phone,
  work,
  controller = new AbortController(),
) => {
  const session = sessionOf(phone);
  const {signal} = controller;
  const stopIfCancelled = () => {
    if (signal.aborted || !session) {
      throw new Failure('cancelled');
    }
  };
  stopIfCancelled();
  const unsubscribe = phone.account.subscribe(account => {
    if (account.session !== session) {
      controller.abort();
    }
  });

  try {
    return await work({
      session,
      request: call => phone.request({...call, token: session.token, signal}),
      read: phone.db.read,
      write: change =>
        phone.db.write(async sql => {
          stopIfCancelled();
          const result = await change(sql);
          stopIfCancelled();
          return result;
        }),
    });
  } catch (failure) {
    if (failure.code === 'unauthorised') {
      await endSession(phone, session);
    }
    throw failure;
  } finally {
    unsubscribe();
  }
};
