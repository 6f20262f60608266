import { Platform } from 'react-native';
import { androidLibrary } from './androidLibrary.js';
import { iosLibrary } from './iosLibrary.js';

/** The fake library of the system that this Jest project stands for. */
export const systemLibrary = Platform.OS === 'ios' ? iosLibrary : androidLibrary;
