import { BLURRY_BELOW } from '../constants.js';
import { filter, map } from '../steps.js';
import { createGroup } from './proposal.js';
import { isComparable } from './traits.js';

function* singles(category, assets, isFlagged) {
  const flagged = yield* filter(assets, isFlagged);
  const toGroup = (asset) => createGroup({ category, members: [asset], reason: category });
  return { groups: yield* map(flagged, toGroup) };
}

const isBlurry = (asset) =>
  asset.sharpness < BLURRY_BELOW &&
  asset.isSoft &&
  asset.mediaType === 'photo' &&
  isComparable(asset);

export const blurryGroups = (assets) => singles('blurry', assets, isBlurry);

export const screenshotGroups = (assets, { isOld }) =>
  singles('screenshot', assets, (asset) => asset.isScreenshot && isOld(asset));
