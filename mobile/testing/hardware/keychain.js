const items = new Map();

export const getItem = async key =>
  items.has(key) ? {key, value: items.get(key)} : null;

export const setItem = async (key, value, {accessControl}) => {
  if (accessControl !== 'none') {
    throw new Error('The phone would ask for a fingerprint here');
  }
  items.set(key, value);
};

export const eraseKeychain = () => items.clear();
