// What differs on Android. system.ios.js has the same members.
import { Asset } from 'expo-media-library';
import { pathEvidence } from './evidence.js';

// An id is `images/12` or `video/12`, since the trash takes only URIs of those two collections.
const idOf = ({ id, mediaType }) => `${mediaType === 'video' ? 'video' : 'images'}/${id}`;
const contentUriOf = (id) => `content://media/external/${id.replace('/', '/media/')}`;

// The URI is not encoded, so a % or a # in it is part of the name.
const pathOf = ({ uri }) => uri.slice('file://'.length);

export const system = {
  name: 'android',
  photosUrl: 'content://media/internal/images/media',
  // By id, newest first. The unsorted order has ties, which pages would cut differently.
  sortBy: ['default'],
  isPatched: () => typeof Asset.trash === 'function',
  idOf,
  nativeIdOf: (id) => id.split('/')[1],
  evidenceOf: (asset) => pathEvidence(pathOf(asset), asset.mediaType),
  tagsOf: (exif) => exif,
  locationOf: (info) => ({ uri: contentUriOf(idOf(info)), path: pathOf(info) }),

  // The library's own deleteAssetsAsync deletes for good. `trash` exists only with the patch.
  trash: (ids) => Asset.trash(ids.map(contentUriOf)),
  isDecline: (error) => error.code === 'ERR_PERMISSIONS',
};
