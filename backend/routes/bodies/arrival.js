import {Refusal} from '../../services/refusal.js';

const LINGER_MS = 2000;
// A trickle of single bytes is no sign of life.
const PROGRESS_BYTES = 1024;

/** Node would close at once, and with bytes unread that resets the connection and loses the answer. */
export const hangUpAfter = reply => {
  const {socket} = reply.request.raw;
  reply.header('Connection', 'close');
  socket.destroySoon = () => {
    socket.end();
    setTimeout(() => socket.destroy(), LINGER_MS).unref();
  };
};

export const stalledBody = () =>
  new Refusal(408, 'stalled', 'The body stopped arriving. Send it again.');

/**
 * Ends a body that stalls or passes `limit`, by failing whatever reads it. `drop`
 * does so with any refusal. `skipRest` reads what is left, since a phone or a browser
 * hears no answer before it has sent everything.
 */
export const watchArrival = (reply, {limit, tooLarge, stallMs}) => {
  const {raw} = reply.request;
  const timer = setTimeout(() => drop(stalledBody()), stallMs).unref();
  let bytes = 0;
  let bytesAtProgress = 0;
  let isDropped = false;
  let noteStopped;
  const stopped = new Promise(resolve => (noteStopped = resolve));

  const stop = () => {
    clearTimeout(timer);
    raw.off('data', count);
    noteStopped();
  };
  const drop = refusal => {
    stop();
    isDropped = true;
    raw.pause();
    if (reply.raw.headersSent) {
      raw.destroy();
    } else {
      hangUpAfter(reply);
      raw.emit('error', refusal);
    }
  };
  const count = chunk => {
    bytes += chunk.length;
    if (bytes > limit) {
      drop(tooLarge());
    } else if (bytes - bytesAtProgress >= PROGRESS_BYTES) {
      bytesAtProgress = bytes;
      timer.refresh();
    }
  };

  // Paused, so that listening does not start the flow before the reader is there.
  raw.pause().on('data', count);
  raw.on('end', stop).on('close', stop).on('error', stop);
  return {
    drop,
    skipRest: () => {
      if (!isDropped) {
        raw.unpipe().resume();
      }
      return stopped;
    },
  };
};
