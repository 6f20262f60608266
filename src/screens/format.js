const UNITS = ['B', 'kB', 'MB', 'GB', 'TB'];

const dateFormat = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'short' });

export const formatNumber = (number) => number.toLocaleString();

export const countOf = (count, noun) => `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;

/** Three significant digits in decimal units, as both systems' storage screens show sizes. */
export function formatBytes(bytes) {
  let value = Number(bytes.toPrecision(3));
  let unit = 0;
  for (; value >= 1000 && unit < UNITS.length - 1; unit++) value /= 1000;
  return `${formatNumber(value)} ${UNITS[unit]}`;
}

export const formatTotal = ({ count, bytes }) =>
  `${countOf(count, 'item')} · ${formatBytes(bytes)}`;

export const formatFreeSpace = (bytes) => (bytes === null ? 'Unknown' : formatBytes(bytes));

export const formatDate = (time) => (time === null ? 'Date unknown' : dateFormat.format(time));

export function formatDuration(seconds) {
  const whole = Math.round(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

export const formatMedia = (asset) =>
  asset.mediaType === 'video' ? `Video ${formatDuration(asset.durationSec ?? 0)}` : 'Photo';

export const formatMetadata = (asset) =>
  [
    formatDate(asset.createdAt),
    `${asset.width} × ${asset.height}`,
    formatBytes(asset.byteSize),
  ].join(' · ');

/** What a screen reader says for an item. */
export const nameOf = (asset) =>
  `${formatMedia(asset)}, ${formatDate(asset.createdAt)}, ${formatBytes(asset.byteSize)}`;
