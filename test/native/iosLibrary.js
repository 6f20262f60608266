// Follows MediaLibraryModule.swift and MediaLibraryUtilities.swift, with and without the patch.
import {
  addPatched,
  CACHE_DIR,
  codedError,
  device,
  findItem,
  forbid,
  isLibraryPatched,
  isVisible,
  nativeCall,
  promptToTrash,
} from './device.js';
import { createNextModule, requirePermission, sharedLegacyMembers } from './mediaLibrary.js';

const NO_PERMISSION = 'ERR_MEDIA_LIBRARY_PERMISSIONS';
const PROMPT_ERRORS = { decline: 3072, fail: 3300 };
const SUBTYPES = { isLive: 'livePhoto', isScreenshot: 'screenshot', isSlowMotion: 'highFrameRate' };

const encodePath = (path) => path.split('/').map(encodeURIComponent).join('/');

const exportAsset = (item) => ({
  id: item.nativeId,
  filename: item.name,
  uri: `ph://${item.nativeId}`,
  mediaType: item.mediaType,
  mediaSubtypes: Object.keys(SUBTYPES).flatMap((flag) => (item[flag] ? [SUBTYPES[flag]] : [])),
  width: item.width,
  height: item.height,
  // PhotoKit's dates are finer than a millisecond.
  creationTime: item.createdAt === null ? null : item.createdAt + 0.25,
  modificationTime: item.modifiedAt + 0.25,
  duration: item.durationSec ?? 0,
  ...(isLibraryPatched() && {
    isFavorite: item.isFavorite,
    hasAdjustments: item.isEdited,
    representsBurst: Boolean(item.isBurst),
  }),
});

function getAssets({ first, after, mediaType }) {
  requirePermission(NO_PERMISSION);
  const cursor = after && findItem(after);
  if (after && !cursor) throw codedError('ERR_CURSOR');
  const found = device.items
    .filter((item) => isVisible(item) && !item.isHidden && mediaType.includes(item.mediaType))
    .reverse();
  // A cursor that exists but is not in the result, as when it was hidden, starts from the top.
  const start = found.indexOf(cursor) + 1;
  const assets = found.slice(start, start + first).map(exportAsset);
  return {
    assets,
    endCursor: assets.at(-1)?.id ?? after,
    hasNextPage: start + first < found.length,
    totalCount: found.length,
  };
}

function propertiesOf({ tags, width }) {
  const { DateTimeOriginal, ...tiff } = tags;
  return {
    PixelWidth: width,
    '{TIFF}': { Orientation: 1, ...tiff },
    '{Exif}': { ColorSpace: 1, DateTimeOriginal },
    '{GPS}': { Latitude: 48.8584 },
  };
}

function getAssetInfo(id, { shouldDownloadFromNetwork = true, inPlace }) {
  requirePermission(NO_PERMISSION);
  if (shouldDownloadFromNetwork) forbid('getAssetInfoAsync that may download');
  const item = findItem(id);
  if (!item) return null;
  const info = {
    ...exportAsset(item),
    location: { latitude: '48.8584', longitude: '2.2945' },
    isFavorite: item.isFavorite,
    isHidden: Boolean(item.isHidden),
    isNetworkAsset: Boolean(item.isCloudOnly),
    ...(isLibraryPatched() && { hasAlternatePhoto: Boolean(item.isRawPair) }),
  };
  if (item.isCloudOnly) return info;
  const isExported = item.isLive || item.isSlowMotion || item.isComposition;
  if (isExported && !(inPlace && isLibraryPatched())) {
    device.tempFiles.add(`${CACHE_DIR}/export-${device.calls.length}.mov`);
  } else if (item.isComposition) {
    return info;
  }
  const localUri = `file://${encodePath(item.path)}`;
  if (item.mediaType === 'video') return { ...info, localUri: `${localUri}#YnBsaXN0MDD` };
  return { ...info, localUri, exif: item.bytes ? propertiesOf(item) : undefined };
}

async function deleteAssets(ids) {
  requirePermission(NO_PERMISSION);
  const code = PROMPT_ERRORS[await promptToTrash(ids.map(findItem).filter(Boolean))];
  if (!code) return true;
  const reason = `The operation couldn’t be completed. (PHPhotosErrorDomain error ${code}.)`;
  throw codedError('ERR_REMOVE_ASSETS', `Couldn't remove assets: ${reason}`);
}

const legacy = {
  ...sharedLegacyMembers,
  getAssetsAsync: nativeCall('getAssets', getAssets),
  getAssetInfoAsync: nativeCall('getAssetInfo', getAssetInfo),
  deleteAssetsAsync: nativeCall('deleteAssets', deleteAssets),
};

class Asset {
  constructor() {
    forbid('an Asset of the new API, whose reads always allow a download');
  }
}

export const iosLibrary = {
  modules: {
    ExpoMediaLibrary: addPatched(legacy, 'readsInPlace', 'expo-media-library', true),
    ExpoMediaLibraryNext: createNextModule(Asset),
  },

  place(item, number) {
    const id = `${String(number).padStart(8, '0')}-ABCD/L0/001`;
    return { id, nativeId: id, path: `/var/mobile/Media/DCIM/${number}APPLE/${item.name}` };
  },

  itemAt(uri) {
    if (!uri.startsWith('file://')) forbid(`loading ${uri}, which may download`);
    return device.byPath.get(decodeURIComponent(new URL(uri).pathname));
  },
};
