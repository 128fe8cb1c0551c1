/** Has the browser ask before the page goes, until the result is called. */
export const askBeforeClosing = () => {
  const ask = event => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
};
