import {loginAnswer} from '../../../contract/api.js';
import {readAnswer} from './client.js';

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
