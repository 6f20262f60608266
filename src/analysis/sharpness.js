// Odd steps, so that the samples do not line up with JPEG's 8 px blocks.
const ROW_STEP = 3;
const COLUMN_STEP = 5;

/**
 * The variance of the Laplacian, after a 2 × 2 average.
 *
 * Resamplers disagree most about the finest detail, which the average removes, so the figure means
 * about the same on each system. Green stands for grey: a JPEG's fine detail is alike in all channels.
 */
export function sharpnessOf({ width, height, rgba }) {
  const line = width * 4;
  const [above, upper, lower, below] = [0, 1, 2, 3].map((row) => rgba.subarray(row * line + 1));
  let sum = 0;
  let squares = 0;
  let count = 0;
  for (let y = 0; y + 3 < height; y += ROW_STEP) {
    const end = (y + 1) * line - 8;
    for (let i = y * line + 4 + (y % COLUMN_STEP) * 4, step = COLUMN_STEP * 4; i < end; i += step) {
      const j = i + 4;
      const ends = above[i] + above[j] + below[i] + below[j];
      const sides = upper[i - 4] + lower[i - 4] + upper[j + 4] + lower[j + 4];
      const laplacian = ends + sides - 2 * (upper[i] + upper[j] + lower[i] + lower[j]);
      sum += laplacian;
      squares += laplacian * laplacian;
      count++;
    }
  }
  return count ? (squares / count - (sum / count) ** 2) / 16 : 0;
}
