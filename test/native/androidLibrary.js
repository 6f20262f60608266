// Follows MediaLibraryModule.kt, AssetUtils.kt and MediaLibraryNextModule.kt, with and without the patch.
import {
  addPatched,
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

const NO_PERMISSION = 'ERR_PERMISSIONS';
const MEDIA_URI = /^content:\/\/media\/external\/(images|video)\/media\/(\d+)$/;
const REQUEST_CAP = 2000;

const collectionOf = (item) => (item.mediaType === 'video' ? 'video' : 'images');

const exportAsset = (item) => ({
  id: item.nativeId,
  filename: item.name,
  uri: `file://${item.path}`,
  mediaType: item.mediaType,
  width: item.width || -1,
  height: item.height || -1,
  creationTime: item.createdAt ?? 0,
  modificationTime: Math.floor(item.modifiedAt / 1000) * 1000,
  duration: item.durationSec ?? 0,
  ...(isLibraryPatched() && { isFavorite: item.isFavorite }),
});

function getAssets({ first, after = '0', mediaType, sortBy }) {
  requirePermission(NO_PERMISSION);
  const found = device.items.filter(
    (item) => isVisible(item) && mediaType.includes(item.mediaType),
  );
  if (sortBy[0] === 'default DESC') found.reverse();
  const end = Math.min(Number(after) + first, found.length);
  return {
    assets: found.slice(Number(after), end).map(exportAsset),
    endCursor: String(end),
    hasNextPage: end < found.length,
    totalCount: found.length,
  };
}

function getAssetInfo(id) {
  requirePermission(NO_PERMISSION);
  const item = findItem(id);
  if (!item) return null;
  const asset = exportAsset(item);
  if (item.mediaType === 'video' || !item.bytes) return [asset];
  const Xmp = item.isLive && isLibraryPatched() ? '<x GCamera:MotionPhoto="1"/>' : undefined;
  const exif = { Orientation: 0, GPSLatitudeRef: 'N', Xmp, ...item.tags };
  const location = { latitude: 48.8584, longitude: 2.2945 };
  return [{ ...asset, exif, location, localUri: asset.uri }];
}

function itemAt(uri) {
  const [, collection, id] = uri.match(MEDIA_URI) ?? forbid(`${uri}, which is no media URI`);
  const item = findItem(id);
  return item && collectionOf(item) === collection ? item : undefined;
}

async function trash(uris) {
  const items = uris.map(itemAt);
  const isRefused = uris.length > REQUEST_CAP || items.includes(undefined);
  const answer = isRefused ? 'fail' : await promptToTrash(items);
  if (answer === 'fail') throw codedError('ERR_UNEXPECTED', 'java.lang.IllegalArgumentException');
  if (answer === 'decline') throw codedError(NO_PERMISSION, "User didn't grant write permission");
}

class Asset {
  static delete = () => forbid('Asset.delete, which deletes for good on an unpatched binary');
  delete = Asset.delete;
}
addPatched(Asset, 'trash', 'expo-media-library', nativeCall('trash', trash));

export const androidLibrary = {
  modules: {
    ExpoMediaLibrary: {
      ...sharedLegacyMembers,
      getAssetsAsync: nativeCall('getAssets', getAssets),
      getAssetInfoAsync: nativeCall('getAssetInfo', getAssetInfo),
      deleteAssetsAsync: () => forbid('deleteAssetsAsync, which deletes for good'),
    },
    ExpoMediaLibraryNext: createNextModule(Asset),
  },

  // Android has no flags for these, so the system's apps leave their usual marks on the path.
  place(item, number) {
    const folder = item.folder ?? (item.isScreenshot ? 'Pictures/Screenshots' : 'DCIM/Camera');
    const name = item.isEdited ? item.name.replace('.', '~2.') : item.name;
    return {
      id: `${collectionOf(item)}/${number}`,
      nativeId: String(number),
      path: `/storage/emulated/0/${folder}/${name}`,
    };
  },

  itemAt,
};
