const KEY = 'horse-trainer is a demo';
const PATIENCE_MS = 5000;

/** True unless the relay last said that it is a demo. */
export const forgetsUsers = () => localStorage.getItem(KEY) !== 'true';

const askRelay = async () => {
  const response = await fetch('/app-settings', {
    signal: AbortSignal.timeout(PATIENCE_MS),
  });
  localStorage.setItem(KEY, (await response.json()).isDemo === true);
};

/** Only a first visit, which has a signal, waits for the answer. */
export const learnPolicy = async () => {
  const asking = askRelay().catch(() => {});
  if (localStorage.getItem(KEY) === null) {
    await asking;
  }
};

let keeping;

/** Resolves to whether the browser agrees. Some ask the user, who may never answer. */
export const askToKeepStorage = () => {
  keeping ??= navigator.storage.persist?.().catch(() => false);
  return keeping;
};

/** What a user should know before trusting this browser with a day's work. */
export const findStorageRisk = async () => {
  if (!forgetsUsers()) {
    return null;
  }
  if (!navigator.serviceWorker) {
    return 'needsSignal';
  }
  return (await askToKeepStorage()) ? null : 'notKept';
};
