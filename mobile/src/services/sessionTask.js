import {Failure} from '../failure.js';
import {sessionOf} from './runtime.js';
import {endSession} from './signIn.js';

/**
 * Runs `work` on behalf of the user now signed in. Once that user is gone, or
 * the task is cancelled, its calls are cut off and its writes roll back.
 */
export const runSessionTask = async (
  runtime,
  work,
  controller = new AbortController(),
) => {
  const session = sessionOf(runtime);
  const {signal} = controller;
  const stopIfCancelled = () => {
    if (signal.aborted || !session) {
      throw new Failure('cancelled');
    }
  };
  stopIfCancelled();
  const unsubscribe = runtime.account.subscribe(account => {
    if (account.session !== session) {
      controller.abort();
    }
  });

  try {
    return await work({
      session,
      request: call => runtime.request({...call, token: session.token, signal}),
      read: runtime.db.read,
      write: change =>
        runtime.db.write(async sql => {
          stopIfCancelled();
          const result = await change(sql);
          stopIfCancelled();
          return result;
        }),
    });
  } catch (failure) {
    if (failure.code === 'unauthorised') {
      await endSession(runtime, session);
    }
    throw failure;
  } finally {
    unsubscribe();
  }
};
