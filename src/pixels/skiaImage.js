import { failure } from '../failure.js';

// Skia's ColorType.RGBA_8888 and AlphaType.Opaque. Its package cannot be imported in Node.
const RGBA = { colorType: 4, alphaType: 1 };

/** Lends `read` the image in `data`, then frees both: their memory is outside the JavaScript heap. */
export function withImage(Skia, data, read) {
  let image;
  try {
    image = Skia.Image.MakeImageFromEncoded(data);
    if (!image) throw failure('unreadable');
    return read(image);
  } finally {
    image?.dispose();
    data.dispose();
  }
}

/** A picture is `{ width, height, rgba }`, four bytes a pixel, row by row. */
export function pictureOf(image) {
  const width = image.width();
  const height = image.height();
  const rgba = image.readPixels(0, 0, { width, height, ...RGBA });
  if (!rgba?.length) throw failure('unreadable');
  return { width, height, rgba };
}
