const CHECK_MS = 60 * 60 * 1000;
const OFFER_MS = 1000;

// A new build waits, stored whole, while the old one goes on being served.
let registration;
let isOutdated = false;

/** Stores the app for use without a signal, and looks out for new builds. */
export const keepAppStored = async () => {
  const {serviceWorker} = navigator;
  registration = await serviceWorker.register('/sw.js');
  // The first worker that takes over has the build that is running.
  let hadWorker = Boolean(registration.active);
  serviceWorker.addEventListener('controllerchange', () => {
    isOutdated = hadWorker;
    hadWorker = true;
  });

  const check = () => registration.update().catch(() => {});
  setInterval(check, CHECK_MS);
  window.addEventListener('online', check);
  document.addEventListener('visibilitychange', check);
};

// Two steps, since the user may start something while the new worker takes over.
const advance = () =>
  registration.waiting
    ? registration.waiting.postMessage({type: 'SKIP_WAITING'})
    : window.location.reload();

/** While a new build is ready, `offer` is called again and again with the next step to it. */
export const watchForUpdate = offer => {
  const timer = setInterval(() => {
    if (isOutdated || (registration?.waiting && registration.active)) {
      offer(advance);
    }
  }, OFFER_MS);
  return () => clearInterval(timer);
};
