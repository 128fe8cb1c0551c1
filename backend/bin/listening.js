import {once} from 'node:events';
import {createServer} from 'node:net';

import {InvalidArgumentError} from 'commander';

const STOP_GRACE_MS = 25 * 1000;

export const parsePort = text => {
  if (!/^\d+$/.test(text) || Number(text) > 65535) {
    throw new InvalidArgumentError('A port is a number up to 65535.');
  }
  return Number(text);
};

/** Tries the port before any data is stored. Port 0 gives a free one. */
export const findFreePort = async (port, host) => {
  const probe = createServer().listen(port, host);
  try {
    await once(probe, 'listening');
  } catch (error) {
    throw new Error(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Choose another with --port.`
        : `Cannot listen on ${host}, port ${port}: ${error.code}.`,
    );
  }
  const freePort = probe.address().port;
  await once(probe.close(), 'close');
  return freePort;
};

/** Lets requests under way finish, but not a phone that has stalled. */
export const closeOnSignal = app => {
  const close = async () => {
    setTimeout(() => app.server.closeAllConnections(), STOP_GRACE_MS).unref();
    setInterval(() => app.server.closeIdleConnections(), 100).unref();
    await app.close();
    // A mail server that hangs would keep its connection, and so the process, alive.
    process.exit(0);
  };
  process.once('SIGTERM', close).once('SIGINT', close);
};
