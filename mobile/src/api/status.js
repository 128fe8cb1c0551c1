import {PROTOCOL, statusAnswer} from '../../../contract/api.js';
import {Failure} from '../failure.js';
import {readAnswer} from './client.js';

/** Resolves only if the relay answers, and would understand what this app sends. */
export const getStatus = async (request, params) => {
  const response = await request({url: '/status', params}).catch(failure => {
    // The first protocol had no such call.
    throw failure.refusal?.error === 'not_found'
      ? new Failure('relayTooOld')
      : failure;
  });
  const status = readAnswer(statusAnswer, response);
  if (status.protocol < PROTOCOL) {
    throw new Failure('relayTooOld');
  }
  return status;
};
