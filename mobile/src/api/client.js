import axios from 'axios';
import * as v from 'valibot';

import {errorAnswer} from '../../../contract/api.js';
import {Failure} from '../failure.js';

const STALL_MS = 30 * 1000;

const parseAnswer = (schema, text) => {
  try {
    return v.parse(schema, JSON.parse(text));
  } catch {
    return null;
  }
};

/** Whatever else answers 200, such as a Wi-Fi login page, is not the relay. */
export const readAnswer = (schema, response) => {
  const answer = parseAnswer(schema, response.data);
  if (!answer) {
    throw new Failure('notRelay');
  }
  return answer;
};

const failureOf = ({status, data}) => {
  const refusal = parseAnswer(errorAnswer, data);
  const details = {
    status,
    refusal,
    reason: refusal?.message ?? `HTTP ${status}`,
  };
  if (status === 401) {
    return new Failure('unauthorised', details);
  }
  if (status >= 500 || status === 408) {
    return new Failure('relayDown', details);
  }
  if (refusal?.error === 'not_published') {
    return new Failure('notPublished', details);
  }
  return new Failure(status === 429 ? 'throttled' : 'refused', details);
};

/**
 * Gives the function that makes every call to the relay. It resolves to a 2xx
 * or 304 response with its body as text, and otherwise throws a Failure.
 */
export const createRelayClient = ({url, isOnline, stallMs = STALL_MS}) => {
  const http = axios.create({
    baseURL: url,
    responseType: 'text',
    validateStatus: null,
  });

  return async ({
    token,
    signal,
    headers,
    onProgress,
    patienceMs = stallMs,
    ...call
  }) => {
    if (!isOnline()) {
      throw new Failure('offline');
    }

    // axios's own timeout covers a whole call on Android, however well it is going.
    const controller = new AbortController();
    const abort = () => controller.abort();
    let timer = setTimeout(abort, patienceMs);
    let isOver = false;
    let hasReceived = false;
    const noteProgress = ({loaded, progress, download}) => {
      if (!isOver) {
        clearTimeout(timer);
        timer = setTimeout(abort, patienceMs);
        hasReceived ||= Boolean(download) && loaded > 0;
        onProgress?.({
          bytes: loaded,
          fraction: progress,
          isDownload: Boolean(download),
        });
      }
    };
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) {
      abort();
    }

    let response;
    try {
      response = await http.request({
        ...call,
        headers: {...headers, ...(token && {Authorization: `Bearer ${token}`})},
        signal: controller.signal,
        onUploadProgress: call.data ? noteProgress : undefined,
        onDownloadProgress: noteProgress,
      });
    } catch (cause) {
      if (controller.signal.aborted) {
        throw new Failure(signal?.aborted ? 'cancelled' : 'stalled');
      }
      const wasCut = hasReceived || cause.response;
      throw new Failure(wasCut ? 'cutShort' : 'offline', {cause});
    } finally {
      isOver = true;
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }

    if (response.status >= 300 && response.status !== 304) {
      throw failureOf(response);
    }
    return response;
  };
};
