export const watchConnection = listener => {
  const report = () => listener(navigator.onLine);
  const events = ['online', 'offline', 'visibilitychange'];
  events.forEach(event => window.addEventListener(event, report));
  report();
  return () =>
    events.forEach(event => window.removeEventListener(event, report));
};
