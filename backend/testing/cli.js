import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {resolve} from 'node:path';

const BIN = resolve('backend/bin/horse-trainer.js');

export const runCli = (args, {input = '', env, bin = BIN} = {}) =>
  new Promise(done => {
    const child = execFile(
      process.execPath,
      [bin, ...args],
      {env: {...process.env, ...env}, maxBuffer: Infinity},
      (error, stdout, stderr) => done({code: error?.code ?? 0, stdout, stderr}),
    );
    child.stdin.on('error', () => {}).end(input);
  });

/** Starts `serve` or `demo` on a free port and waits for its address. */
export const startCli = async (args, {env, bin = BIN} = {}) => {
  const child = spawn(
    process.execPath,
    [bin, args[0], '--port', '0', ...args.slice(1)],
    {
      env: {...process.env, ...env},
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise((found, fail) => {
    let address;
    child.stdout.on('data', chunk => {
      output += chunk;
      address ??= /http:\/\/127\.0\.0\.1:\d+/.exec(output)?.[0];
      if (address) {
        found(address);
      }
    });
    exited.then(() => fail(new Error(`It did not start: ${output}`)));
  });
  return {
    url,
    pid: child.pid,
    output: () => output,
    stop: async (signal = 'SIGTERM') => {
      child.kill(signal);
      return (await exited)[0];
    },
  };
};
