export const FORMAT_VERSION = 1;

export const encode = (data) => JSON.stringify({ version: FORMAT_VERSION, data });

/** Throws on damaged text, and on a version that this release does not know. */
export function decode(text) {
  const { version, data } = JSON.parse(text);
  if (version !== FORMAT_VERSION) throw new Error(`Unknown format version ${version}`);
  return data;
}
