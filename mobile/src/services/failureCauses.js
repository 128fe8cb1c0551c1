import {Failure} from '../failure.js';

const MOST_CAUSES = 5;
const MOST_FRAMES = 6;

// An error's own words can hold a price, a record or a token. They only choose
// among these, and are never copied.
const KINDS = [
  'AbortError',
  'AxiosError',
  'NotAllowedError',
  'NotFoundError',
  'QuotaExceededError',
  'RangeError',
  'ReferenceError',
  'SecurityError',
  'SyntaxError',
  'TypeError',
  'ValiError',
];
const SYMPTOMS = [
  'CHECK constraint failed',
  'FOREIGN KEY constraint failed',
  'NOT NULL constraint failed',
  'UNIQUE constraint failed',
  'database disk image is malformed',
  'database is locked',
  'database or disk is full',
  'disk I/O error',
  'file is not a database',
  'malformed JSON',
  'no such column',
  'no such table',
  'out of memory',
  'readonly database',
  'syntax error',
  'unable to open database',
  'EACCES',
  'ECONNREFUSED',
  'ECONNRESET',
  'ENOENT',
  'ENOSPC',
  'ENOTFOUND',
  'ERR_NETWORK',
  'ETIMEDOUT',
  '[big.js]',
  'Cannot convert undefined',
  'Cannot read property',
  'Cannot read properties',
  'Maximum call stack size',
  'Maximum update depth',
  'is not a function',
  'is not iterable',
  'not valid as a React child',
];

// "at name (place/script.js:line:column)", as Hermes and V8 write it.
const FRAME = /^\s+at (?:async )?([\w$.]+ )?.*(?:\.js|bundle)(:\d+:\d+)\)?$/;

/** Function names and positions. A stack repeats the message, which is left out. */
export const listFrames = (stack, message) =>
  String(stack)
    .replace(message || '', '')
    .split('\n')
    .map(line => FRAME.exec(line))
    .filter(Boolean)
    .slice(0, MOST_FRAMES)
    .map(([, name = '', position]) => `${name}${position}`);

const describe = error => {
  if (error instanceof Failure) {
    const {code, status} = error;
    return Number.isInteger(status) ? `${code}, HTTP ${status}` : code;
  }
  const words = `${error?.code} ${error?.message}`;
  return [
    KINDS.find(kind => kind === error?.name) ?? 'Error',
    ...SYMPTOMS.filter(symptom => words.includes(symptom)),
  ].join(', ');
};

/** The chain of causes, outermost first, and where in the code the last one arose. */
export const describeCauses = error => {
  const chain = [error];
  for (
    let cause = error?.cause;
    cause && chain.length < MOST_CAUSES;
    cause = cause.cause
  ) {
    chain.push(cause);
  }
  const root = chain[chain.length - 1];
  return {
    causes: chain.map(describe),
    // A Failure is foreseen, and its code says where it came from.
    frames:
      root instanceof Failure ? [] : listFrames(root?.stack, root?.message),
  };
};
