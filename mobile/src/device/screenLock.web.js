let lock = null;

// Old browsers have no such lock, and one that is saving power refuses it.
const requestLock = () =>
  navigator.wakeLock?.request('screen').catch(() => null);

const replaceLock = next => {
  lock?.then(held => held?.release());
  lock = next;
};

// A browser drops the lock whenever the page is hidden.
const renewLock = () => replaceLock(requestLock());

export const preventLock = () => {
  document.addEventListener('visibilitychange', renewLock);
  renewLock();
};

export const allowLock = () => {
  document.removeEventListener('visibilitychange', renewLock);
  replaceLock(null);
};
