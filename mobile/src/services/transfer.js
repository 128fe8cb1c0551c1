import {Failure} from '../failure.js';
import {runSessionTask} from './sessionTask.js';

/** Runs one import or export at a time. A second tap joins the first. */
export const runTransfer = (runtime, kind, work) => {
  const {running} = runtime.transfer.getState();
  if (running) {
    return running.kind === kind
      ? running.outcome
      : Promise.reject(new Failure('busy'));
  }

  const controller = new AbortController();
  const report = progress => runtime.transfer.setState({progress});
  const allowSleep = runtime.foreground.stayAwake();
  const outcome = runSessionTask(
    runtime,
    task => work({...task, report}),
    controller,
  ).finally(() => {
    allowSleep();
    runtime.transfer.setState({running: null, progress: null});
  });
  runtime.transfer.setState({running: {kind, outcome, controller}});
  return outcome;
};

export const cancelTransfer = runtime =>
  runtime.transfer.getState().running?.controller.abort();
