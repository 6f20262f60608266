import ExifReader from 'exifreader';

const EXIF_DATE = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/;
const EXIF_MARK = 'Exif\0\0';

// A TIFF's tags are scattered through the file, and cameras put them first.
const TIFF_HEAD_BYTES = 1_000_000;

const flatten = ({ exif = {} }) =>
  Object.fromEntries(Object.entries(exif).map(([name, tag]) => [name, tag.description]));

/** Flat EXIF tags as text, given what sharp read of the file. Damaged tags count as none. */
export async function readTags(file, { format, exif }) {
  try {
    if (format === 'tiff') {
      return flatten(await ExifReader.load(file, { expanded: true, length: TIFF_HEAD_BYTES }));
    }
    if (!exif) return {};
    const start = exif.indexOf(EXIF_MARK) === 0 ? EXIF_MARK.length : 0;
    return flatten(ExifReader.load(exif.subarray(start), { expanded: true }));
  } catch {
    return {};
  }
}

function timeOf(date = '', subSeconds = '', offset = '') {
  const [, year, month, day, time] = EXIF_DATE.exec(date) ?? [];
  const milliseconds = (/\d+/.exec(subSeconds)?.[0] ?? '').padEnd(3, '0').slice(0, 3);
  // With no offset the date is read as local time, as a gallery does.
  const zone = /^[+-]\d\d:\d\d/.exec(offset)?.[0] ?? '';
  return (year && Date.parse(`${year}-${month}-${day}T${time}.${milliseconds}${zone}`)) || null;
}

/** When the shutter fired, or null. A file's own date says only when it was last copied. */
export const capturedAt = (tags) =>
  timeOf(tags.DateTimeOriginal, tags.SubSecTimeOriginal, tags.OffsetTimeOriginal) ??
  timeOf(tags.DateTimeDigitized, tags.SubSecTimeDigitized, tags.OffsetTimeDigitized);
