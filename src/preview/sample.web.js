import { DAY_MS } from '../constants.js';

const bytesOf = (base64) => Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));

/** The sample library, which tools/demo writes into the page. It is as old today as ever. */
export function readSample() {
  const records = JSON.parse(document.getElementById('sample-library').textContent);
  const now = Date.now();
  return records.map(({ base64, type, daysAgo, ...row }) => {
    const blob = new Blob([bytesOf(base64)], { type });
    return { byteSize: blob.size, ...row, blob, createdAt: Math.round(now - daysAgo * DAY_MS) };
  });
}
