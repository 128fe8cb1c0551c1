// The relay serves the browser build itself.
export const RELAY_URL = window.location.origin;
