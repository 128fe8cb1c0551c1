// Stands in for RCTNetworking under React Native's own XMLHttpRequest, as
// NetworkingModule.kt has it for a text answer. The test plays the other end.
import {EventEmitter} from 'node:events';

const emitter = new EventEmitter();
let lastId = 0;

// readWithProgress learns neither figure of a compressed answer.
const UNKNOWN = -1;

const emit = (event, ...values) => emitter.emit(event, [lastId, ...values]);

/** Test control: what happens to the latest request. */
export const connection = {
  answer: (status, headers) =>
    emit('didReceiveNetworkResponse', status, headers),
  deliver: text =>
    emit('didReceiveNetworkIncrementalData', text, UNKNOWN, UNKNOWN),
  end: error => emit('didCompleteNetworkResponse', error),
};

export default {
  addListener: (event, listener) => {
    emitter.on(event, listener);
    return {remove: () => emitter.off(event, listener)};
  },
  sendRequest: (...args) => {
    const onCreated = args.find(arg => typeof arg === 'function');
    onCreated((lastId += 1));
  },
  abortRequest: () => {},
};
