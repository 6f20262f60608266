// A plane is `{ width, height, values }`: one grey level, 0 to 255, for each cell, row by row.
//
// Phones run this in an interpreter, where a call or a property lookup costs more than the arithmetic
// around it. Loops over pixels, here and in the rest of this folder, use only locals.

export const RED = 0.299;
export const GREEN = 0.587;
export const BLUE = 0.114;

export const createPlane = (width, height) => ({
  width,
  height,
  values: new Float32Array(width * height),
});

/** One integer a pixel, red in the lowest byte. Masked with 0xff00ff, red and blue add up side by side. */
export const pixelsOf = ({ rgba }) => new Int32Array(rgba.buffer, rgba.byteOffset, rgba.length / 4);

/** Keeps the result for as long as its argument lives: a keeper is looked at once for each candidate. */
export function remembered(derive) {
  const results = new WeakMap();
  return (source) => {
    if (!results.has(source)) results.set(source, derive(source));
    return results.get(source);
  };
}

/** The picture in grey at half its size, which averages away most of JPEG's noise. */
export const greyOf = remembered((picture) => {
  const stride = picture.width;
  const plane = createPlane(stride >> 1, picture.height >> 1);
  const { width, height, values } = plane;
  const upper = pixelsOf(picture);
  const lower = upper.subarray(stride);
  const [red, green, blue] = [RED / 4, GREEN / 1024, BLUE / 4];
  for (let y = 0, cell = 0; y < height; y++) {
    for (let i = y * 2 * stride, end = i + width * 2; i < end; i += 2) {
      const a = upper[i];
      const b = upper[i + 1];
      const c = lower[i];
      const d = lower[i + 1];
      const redBlue = (a & 0xff00ff) + (b & 0xff00ff) + (c & 0xff00ff) + (d & 0xff00ff);
      const greens = (a & 0xff00) + (b & 0xff00) + (c & 0xff00) + (d & 0xff00);
      values[cell++] = (redBlue & 0xffff) * red + greens * green + (redBlue >> 16) * blue;
    }
  }
  return plane;
});

/** The picture in grey, each cell the exact average of the `stepX` × `stepY` pixels under it. */
export function resampledGreyOf(picture, width, height, stepX, stepY) {
  const { width: stride, height: rows } = picture;
  const plane = createPlane(width, height);
  const { values } = plane;
  const pixels = pixelsOf(picture);
  const [red, green, blue] = [RED, GREEN / 256, BLUE / 65536];
  const sums = new Float64Array(stride + 2);
  const line = new Float32Array(width);
  for (let y = 0; y < rows; y++) {
    for (let x = 1, i = y * stride, sum = 0; x <= stride; x++) {
      const pixel = pixels[i++];
      sums[x] = sum += (pixel & 0xff) * red + (pixel & 0xff00) * green + (pixel & 0xff0000) * blue;
    }
    for (let x = 0, before = 0; x < width; x++) {
      const edge = (x + 1) * stepX;
      const whole = edge | 0;
      const upTo = sums[whole] + (sums[whole + 1] - sums[whole]) * (edge - whole);
      line[x] = upTo - before;
      before = upTo;
    }
    for (let row = (y / stepY) | 0; row < height && row * stepY < y + 1; row++) {
      const share =
        (Math.min(y + 1, (row + 1) * stepY) - Math.max(y, row * stepY)) / (stepX * stepY);
      for (let x = 0, i = row * width; x < width; x++) values[i++] += line[x] * share;
    }
  }
  return plane;
}

export function halve({ width: stride, height: rows, values: source }) {
  const plane = createPlane(stride >> 1, rows >> 1);
  const { width, height, values } = plane;
  const lower = source.subarray(stride);
  for (let y = 0, cell = 0; y < height; y++) {
    for (let i = y * 2 * stride, end = i + width * 2; i < end; i += 2) {
      values[cell++] = (source[i] + source[i + 1] + lower[i] + lower[i + 1]) * 0.25;
    }
  }
  return plane;
}
