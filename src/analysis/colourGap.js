import { thumbnailOf } from './thumbnail.js';

/** How two pictures that lie over each other differ in colour, cell by cell. */
export function colourGap(a, b) {
  const { redness: redsA, blueness: bluesA } = thumbnailOf(a);
  const { redness: redsB, blueness: bluesB } = thumbnailOf(b);
  const { sqrt } = Math;
  const cells = redsA.length;
  let squares = 0;
  let worst = 0;
  let strengthA = 0;
  let strengthB = 0;
  for (let i = 0; i < cells; i++) {
    const red = redsA[i] - redsB[i];
    const blue = bluesA[i] - bluesB[i];
    const square = red * red + blue * blue;
    squares += square;
    if (square > worst) worst = square;
    strengthA += sqrt(redsA[i] * redsA[i] + bluesA[i] * bluesA[i]) / cells;
    strengthB += sqrt(redsB[i] * redsB[i] + bluesB[i] * bluesB[i]) / cells;
  }
  // Compression tints even a grey picture a little, so faint colour is not compared by ratio alone.
  const saturation = Math.abs(strengthA - strengthB) / (Math.max(strengthA, strengthB) + 20);
  return { typical: sqrt(squares / cells), worst: sqrt(worst), saturation };
}
