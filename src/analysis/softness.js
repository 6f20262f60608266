import { SOFTNESS } from '../constants.js';
import { edgesOf, finestSpeckOf, straightnessOf } from './edges.js';

// Six overlapping directions, each judged by its strongest few edges.
const DIRECTIONS = [0, 1, 2, 3, 4, 5].map((i) => (i * Math.PI) / 6);
const DIRECTION_SPREAD = 0.42;
const MOST_EDGES = 8;
const LEAST_EDGES = 4;
const CLOUD_EDGES = 40;

const quantile = (values, share) =>
  values.sort((a, b) => a - b)[Math.round((values.length - 1) * share)];
const contrastOf = (edges) =>
  quantile(
    edges.map(({ contrast }) => contrast),
    0.5,
  );

/** Shake blurs one direction and leaves the other sharp, so one soft direction is enough. */
function hasSoftDirection(edges, leastContrast) {
  return DIRECTIONS.some((direction) => {
    const own = edges
      .filter(({ angle }) => Math.abs(Math.sin(angle - direction)) < DIRECTION_SPREAD)
      .slice(0, MOST_EDGES);
    if (own.length < LEAST_EDGES || contrastOf(own) < leastContrast) return false;
    return (
      quantile(
        own.map(({ width }) => width),
        0.3,
      ) >= SOFTNESS.edgeWidth
    );
  });
}

/** A cloud is soft by nature. Its edges are mild and ragged, where a shaken object's stay straight. */
const areCloudlike = (picture, edges) =>
  contrastOf(edges) < SOFTNESS.cloudContrast &&
  quantile(
    edges.map((edge) => straightnessOf(picture, edge)),
    0.5,
  ) < SOFTNESS.cloudStraightness;

/** Whether a picture has strong edges that are soft, and nothing that is in focus. */
export function isSoft(picture) {
  const edges = edgesOf(picture);
  if (edges.length < MOST_EDGES) return false;
  const contrast = contrastOf(edges.slice(0, MOST_EDGES));
  const leastContrast = Math.max(SOFTNESS.leastContrast, SOFTNESS.leastContrastShare * contrast);
  if (!hasSoftDirection(edges, leastContrast)) return false;
  const share = areCloudlike(picture, edges.slice(0, CLOUD_EDGES))
    ? SOFTNESS.cloudSpeckShare
    : SOFTNESS.speckShare;
  return finestSpeckOf(picture) < Math.min(SOFTNESS.speck, share * contrast);
}
