// What expo-media-library's native modules have in common on both systems.
import { changes, codedError, device, forbid, nativeCall } from './device.js';

const namesOf = (...names) => Object.fromEntries(names.map((name) => [name, name]));

const PERMISSIONS = {
  full: { status: 'granted', granted: true, accessPrivileges: 'all' },
  limited: { status: 'granted', granted: true, accessPrivileges: 'limited' },
  denied: { status: 'denied', granted: false, accessPrivileges: 'none' },
  undetermined: { status: 'undetermined', granted: false, accessPrivileges: 'none' },
};

/** Limited access passes, as it does natively. */
export function requirePermission(code) {
  if (!PERMISSIONS[device.access].granted) throw codedError(code);
}

export const sharedLegacyMembers = {
  MediaType: namesOf('audio', 'photo', 'video', 'unknown', 'all'),
  SortBy: namesOf('default', 'creationTime', 'modificationTime'),
  getPermissionsAsync: nativeCall('getPermissions', () => PERMISSIONS[device.access]),
  requestPermissionsAsync: nativeCall('requestPermissions', () => {
    if (device.access === 'undetermined') device.access = device.accessAnswer;
    return PERMISSIONS[device.access];
  }),
};

export function createNextModule(Asset) {
  return {
    Asset,
    Album: class {},
    Query: class {},
    addListener(name, listener) {
      if (device.access === 'undetermined') forbid('watching the library before access is asked');
      return changes.addListener(name, listener);
    },
  };
}
