import {setImmediate as settle} from 'node:timers/promises';

import {shareThreads} from './sharing.js';

let withThread;
beforeEach(() => {
  withThread = shareThreads({lasting: ['first', 'second'], spare: ['spare']});
});

const threadOf = desk => withThread(desk, async thread => thread);

/** Takes a thread until `end()` is called. */
const occupy = async desk => {
  const job = {};
  job.done = withThread(
    desk,
    thread => new Promise(end => Object.assign(job, {thread, end})),
  );
  await settle();
  return job;
};

test('desks are spread out, and each returns to its own thread', async () => {
  const threads = [];
  for (const desk of ['OAK', 'ELM', 'ASH', 'ELM', 'ASH', 'OAK']) {
    threads.push(await threadOf(desk));
  }
  expect(threads.join()).toBe('first,second,first,second,first,first');
});

test('a desk waits out a short job in its thread, and moves away from a long one', async () => {
  for (const desk of ['OAK', 'ELM', 'ASH']) {
    await threadOf(desk);
  }
  const short = await occupy('ASH');
  const waiting = threadOf('OAK');
  await settle();
  short.end();
  expect(await waiting).toBe('first');

  const long = await occupy('ASH');
  expect(await threadOf('OAK')).toBe('second');
  long.end();
  await long.done;
  expect(await threadOf('OAK')).toBe('second');
});

test('a spare thread is no home, and a thread has one job at a time', async () => {
  await threadOf('OAK');
  const jobs = [await occupy(null), await occupy(null)];
  expect(await threadOf('OAK')).toBe('spare');
  jobs.push(await occupy(null));
  expect(jobs.map(({thread}) => thread)).toEqual(['second', 'first', 'spare']);

  const waiting = threadOf(null);
  jobs[0].end();
  expect(await waiting).toBe('second');
  jobs.forEach(({end}) => end());
  expect(await threadOf('OAK')).toBe('first');
});

test('a job that fails frees its thread', async () => {
  const fail = () => Promise.reject(new Error('Ended'));
  await expect(withThread('OAK', fail)).rejects.toThrow('Ended');
  expect(await threadOf('OAK')).toBe('first');
});
