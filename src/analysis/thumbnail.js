import { BLUE, GREEN, pixelsOf, RED, remembered } from './planes.js';

export const THUMBNAIL_CELLS = 32;

// The first pixel that is read of a cell, row after row.
const STAGGER = [0, 2, 1, 3];

/** Where each cell of a side starts. */
const edgesOf = (side) =>
  Array.from({ length: THUMBNAIL_CELLS + 1 }, (_, i) => Math.round((i * side) / THUMBNAIL_CELLS));

/**
 * The picture squeezed into 32 × 32 cells: `grey`, and how far red and blue stand from it.
 * Every row is read, since lines of text are level, but only every fourth pixel, staggered.
 */
export const thumbnailOf = remembered((picture) => {
  const { width, height } = picture;
  const pixels = pixelsOf(picture);
  const [grey, redness, blueness] = [0, 1, 2].map(() => new Float32Array(THUMBNAIL_CELLS ** 2));
  const columns = edgesOf(width);
  const rows = edgesOf(height);
  const step = width >= 8 * THUMBNAIL_CELLS ? STAGGER.length : 1;
  const firstInRow = new Uint8Array(height);
  for (let y = 0; y < height; y++) firstInRow[y] = STAGGER[y % STAGGER.length] % step;
  for (let row = 0, cell = 0; row < THUMBNAIL_CELLS; row++) {
    // In a picture under 32 px, neighbouring cells share a pixel.
    const top = Math.min(rows[row], height - 1);
    const bottom = Math.max(rows[row + 1], top + 1);
    for (let column = 0; column < THUMBNAIL_CELLS; column++, cell++) {
      const left = columns[column] < width ? columns[column] : width - 1;
      const span = columns[column + 1] - left || 1;
      let redBlue = 0;
      let greens = 0;
      let count = 0;
      for (let y = top, start = top * width + left; y < bottom; y++, start += width) {
        for (let i = start + firstInRow[y], end = start + span; i < end; i += step) {
          const pixel = pixels[i];
          redBlue += pixel & 0xff00ff;
          greens += pixel & 0xff00;
          count++;
        }
      }
      const red = (redBlue & 0xffff) / count;
      const blue = (redBlue >>> 16) / count;
      const level = red * RED + (greens / 256 / count) * GREEN + blue * BLUE;
      grey[cell] = level;
      redness[cell] = red - level;
      blueness[cell] = blue - level;
    }
  }
  return { grey, redness, blueness };
});
