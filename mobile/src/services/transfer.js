import {Failure} from '../failure.js';
import {runSessionTask} from './sessionTask.js';

/** Runs one import or export at a time. A second tap joins the first. */
export const runTransfer = (phone, kind, work) => {
  const {running} = phone.transfer.getState();
  if (running) {
    return running.kind === kind
      ? running.outcome
      : Promise.reject(new Failure('busy'));
  }

  const controller = new AbortController();
  const report = progress => phone.transfer.setState({progress});
  const outcome = runSessionTask(
    phone,
    task => work({...task, report}),
    controller,
  ).finally(() => phone.transfer.setState({running: null, progress: null}));
  phone.transfer.setState({running: {kind, outcome, controller}});
  return outcome;
};

export const cancelTransfer = phone =>
  phone.transfer.getState().running?.controller.abort();
