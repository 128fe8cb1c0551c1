import {readAnswer} from './client.js';
import {loginAnswer, passwordAnswer} from '../../../contract/api.js';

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

export const postPassword = async (request, passwords) =>
  readAnswer(
    passwordAnswer,
    await request({method: 'POST', url: '/auth/password', data: passwords}),
  );
