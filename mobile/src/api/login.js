import {readAnswer} from './client.js';
import {loginAnswer} from '../../../contract/api.js';

export const postLogin = async (request, credentials, patienceMs) =>
  readAnswer(
    loginAnswer,
    await request({
      method: 'POST',
      url: '/auth/login',
      data: credentials,
      patienceMs,
    }),
  );
