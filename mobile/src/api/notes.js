import {readAnswer} from './client.js';
import {mediaAnswer, noteAnswer} from '../../../contract/api.js';

export const postMedia = async (request, file, onProgress) => {
  const form = new FormData();
  form.append('file', file);
  const response = await request({
    method: 'POST',
    url: '/media',
    headers: {'Content-Type': 'multipart/form-data'},
    data: form,
    onProgress,
  });
  return readAnswer(mediaAnswer, response).mediaId;
};

export const postNote = async (request, note) =>
  readAnswer(
    noteAnswer,
    await request({method: 'POST', url: '/notes/send', data: note}),
  );
