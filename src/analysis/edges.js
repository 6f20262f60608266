// In pixels: the spacing of the search, the blocks that each give one edge, and how far an edge is followed.
const STEP = 4;
const BLOCK = 16;
const REACH = 8;
const MARGIN = REACH + 4;

const MOST_EDGES = 160;
const LEAST_STEP = 6;

/** The place in each block where the level changes most, strongest first, as offsets into `rgba`. */
function strongestPlaces({ width, height, rgba }) {
  const line = width * 4;
  const [across, down] = [STEP * 2, (STEP / 2) * line];
  const places = [];
  for (let top = MARGIN; top + BLOCK - STEP < height - MARGIN; top += BLOCK) {
    for (let left = MARGIN; left + BLOCK - STEP < width - MARGIN; left += BLOCK) {
      let strength = LEAST_STEP * LEAST_STEP;
      let at = 0;
      for (
        let start = top * line + left * 4 + 1, last = start + BLOCK * line;
        start < last;
        start += 2 * down
      ) {
        for (let i = start, end = start + BLOCK * 4; i < end; i += 2 * across) {
          const dx = rgba[i + across] - rgba[i - across];
          const dy = rgba[i + down] - rgba[i - down];
          if (dx * dx + dy * dy <= strength) continue;
          strength = dx * dx + dy * dy;
          at = i;
        }
      }
      if (at) places.push({ at, strength });
    }
  }
  return places.sort((a, b) => b.strength - a.strength || a.at - b.at).slice(0, MOST_EDGES);
}

/**
 * The slopes within `reach` pixels of `at`: the `angle` of their main direction, in radians, and their
 * `straightness`, which is 1 if they all share it.
 */
function slopesAround({ width, rgba }, at, reach) {
  const line = width * 4;
  const [across, down] = [2 * 4, 2 * line];
  let cosines = 0;
  let sines = 0;
  let total = 0;
  for (let start = at - reach * (line + 4); start <= at + reach * line; start += down) {
    for (let i = start, end = start + reach * across; i <= end; i += across) {
      const dx = rgba[i + 4] - rgba[i - 4];
      const dy = rgba[i + line] - rgba[i - line];
      cosines += dx * dx - dy * dy;
      sines += 2 * dx * dy;
      total += dx * dx + dy * dy;
    }
  }
  return {
    angle: Math.atan2(sines, cosines) / 2,
    straightness: Math.hypot(cosines, sines) / (total || 1),
  };
}

export const straightnessOf = (picture, { at }) => slopesAround(picture, at, 6).straightness;

/** Walks across an edge. Its width is how far its steepest slope would take to climb all of it. */
function measure(picture, at) {
  const { rgba } = picture;
  const line = picture.width * 4;
  const { angle } = slopesAround(picture, at, 2);
  const [dx, dy] = [Math.cos(angle), Math.sin(angle)];
  let [low, high, steepest, last, beforeLast] = [255, 0, 0, 0, 0];
  for (let step = -REACH; step <= REACH; step++) {
    const x = step * dx + MARGIN;
    const y = step * dy + MARGIN;
    const across = x - (x | 0);
    const i = at + ((x | 0) - MARGIN) * 4 + ((y | 0) - MARGIN) * line;
    const upper = rgba[i] + (rgba[i + 4] - rgba[i]) * across;
    const lower = rgba[i + line] + (rgba[i + line + 4] - rgba[i + line]) * across;
    const level = upper + (lower - upper) * (y - (y | 0));
    if (level < low) low = level;
    if (level > high) high = level;
    const slope = (level > beforeLast ? level - beforeLast : beforeLast - level) / 2;
    if (step >= 2 - REACH && slope > steepest) steepest = slope;
    beforeLast = last;
    last = level;
  }
  return { at, angle, contrast: high - low, width: (high - low) / (steepest || 1) };
}

/** A picture's strongest edges, each with its `angle`, its `contrast` in levels and its `width` in pixels. */
export const edgesOf = (picture) => strongestPlaces(picture).map(({ at }) => measure(picture, at));

/**
 * How far the third-finest speck stands out from its neighbours on every side, in levels. Defocus
 * leaves no such speck, and shake draws each into a streak, so it shows that something is in focus.
 */
export function finestSpeckOf({ width, height, rgba }) {
  const line = width * 4;
  const { abs, min } = Math;
  const strongest = [0, 0, 0];
  for (let y = 1, weakest = 0; y < height - 1; y += 3) {
    for (let i = y * line + 5 + (y & 1) * 4, end = (y + 1) * line - 4; i < end; i += 12) {
      const twice = 2 * rgba[i];
      const across = twice - rgba[i - 4] - rgba[i + 4];
      if (across <= weakest && -across <= weakest) continue;
      const depth = min(
        abs(across),
        abs(twice - rgba[i - line] - rgba[i + line]),
        abs(twice - rgba[i - line - 4] - rgba[i + line + 4]),
        abs(twice - rgba[i - line + 4] - rgba[i + line - 4]),
      );
      if (depth <= weakest) continue;
      strongest[0] = depth;
      [weakest] = strongest.sort((a, b) => a - b);
    }
  }
  return strongest[0];
}
