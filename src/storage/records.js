import { decode, encode } from './format.js';

/** Small values with a key each, so that damage to one costs no other. */
export function createRecords({ storage, onTrouble }) {
  return {
    async load(key, fallback) {
      try {
        const text = await storage.getItem(key);
        return text === null ? fallback : { ...fallback, ...decode(text) };
      } catch {
        onTrouble('damagedData');
        return fallback;
      }
    },

    save: (key, value) => storage.setItem(key, encode(value)).catch(() => onTrouble('storageFull')),
  };
}
