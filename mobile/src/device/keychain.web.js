// A page has no keychain. The browser build is for trying the app, not for a stable's work.
const KEY = 'horse-trainer logins';

export const read = async () => localStorage.getItem(KEY);

export const write = async value => localStorage.setItem(KEY, value);

export const clear = async () => localStorage.removeItem(KEY);
