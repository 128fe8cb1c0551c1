const KEY = 'horse-trainer failures';

export const read = async () => localStorage.getItem(KEY);

export const write = async text => localStorage.setItem(KEY, text);
