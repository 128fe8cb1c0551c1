import axios from 'axios';
import * as v from 'valibot';

import {errorAnswer} from '../../../contract/api.js';
import {Failure} from '../failure.js';

const STALL_MS = 30 * 1000;
const CODES_BY_STATUS = {
  401: 'unauthorised',
  408: 'relayDown',
  429: 'throttled',
};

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

// Other servers use the same shape, but with HTTP's words, such as "Forbidden".
const RELAY_CODE = /^[a-z0-9_]+$/;

const readRefusal = ({status, data}) => {
  const refusal = parseAnswer(errorAnswer, data);
  const isRelays =
    refusal &&
    status >= 400 &&
    RELAY_CODE.test(refusal.error) &&
    (status === 401) === (refusal.error === 'unauthorised');
  return isRelays ? refusal : null;
};

const codeOf = (status, refusal) => {
  if (status >= 500) {
    return 'relayDown';
  }
  if (!refusal) {
    return 'notRelay';
  }
  if (refusal.error === 'not_published') {
    return 'notPublished';
  }
  return CODES_BY_STATUS[status] ?? 'refused';
};

const failureOf = response => {
  const {status} = response;
  const refusal = readRefusal(response);
  const reason = refusal?.message ?? `HTTP ${status}`;
  return new Failure(codeOf(status, refusal), {status, refusal, reason});
};

// Android counts no bytes of a text answer, but the text so far is there to measure.
const bytesOf = ({loaded, event}) =>
  loaded || (event?.target?.responseText?.length ?? 0);

/**
 * Gives the function that makes every call to the relay. It resolves to a 2xx
 * response with its body as text, and otherwise throws a Failure.
 * Every call is tried, since the phone's connection flag can be out of date.
 */
export const createRelayClient = ({url, stallMs = STALL_MS}) => {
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
    // axios's own timeout covers a whole call on Android, however well it is going.
    const controller = new AbortController();
    const abort = () => controller.abort();
    let timer = setTimeout(abort, patienceMs);
    let isOver = false;
    let hasReceived = false;
    const noteProgress = report => {
      if (!isOver) {
        clearTimeout(timer);
        timer = setTimeout(abort, patienceMs);
        const bytes = bytesOf(report);
        const isDownload = Boolean(report.download);
        hasReceived ||= isDownload && bytes > 0;
        onProgress?.({bytes, fraction: report.progress, isDownload});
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
      // A phone keeps the status of an answer that broke off. A browser does not.
      const wasCut = hasReceived || cause.response || cause.request?.status > 0;
      throw new Failure(wasCut ? 'cutShort' : 'offline', {cause});
    } finally {
      isOver = true;
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }

    if (response.status >= 300) {
      throw failureOf(response);
    }
    return response;
  };
};
