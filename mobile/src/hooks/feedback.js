import {create} from 'zustand';

import {logFailure} from './failureLog';
import {i18n} from '../locales/i18n';
import {showFailure} from '../locales/phrases';

export const useFeedback = create(() => ({toast: null, question: null}));

let toastsShown = 0;

export const postToast = text =>
  useFeedback.setState({toast: {text, number: ++toastsShown}});

/** For a failure that has no place of its own on the screen. */
export const postFailure = (stage, failure) => {
  logFailure(stage, failure);
  postToast(showFailure(failure));
};

export const dismissToast = () => useFeedback.setState({toast: null});

/**
 * Shows a dialog of `{title, message, choices: [{key, label, look}], cancelLabel}`.
 * Resolves to the chosen key, or to undefined when cancelled.
 */
export const ask = question =>
  new Promise(resolve => {
    useFeedback.getState().question?.answer();
    const answer = key => {
      useFeedback.setState({question: null});
      resolve(key);
    };
    useFeedback.setState({question: {...question, answer}, toast: null});
  });

export const confirm = async ({action, look = 'danger', ...question}) =>
  (await ask({...question, choices: [{key: 'yes', label: action, look}]})) ===
  'yes';

/** Asks, acts, and says how it went. Resolves to whether it was done. */
export const confirmAndRun = async ({done, ...question}, run) => {
  if (!(await confirm(question))) {
    return false;
  }
  try {
    await run();
  } catch (failure) {
    logFailure('save', failure);
    await ask({
      title: question.action,
      message: showFailure(failure),
      choices: [],
      cancelLabel: i18n.t('common.done'),
    });
    return false;
  }
  postToast(done);
  return true;
};

export const clearFeedback = () => {
  useFeedback.getState().question?.answer();
  dismissToast();
};
