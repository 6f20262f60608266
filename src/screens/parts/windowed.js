/** FlatList's default mounts 21 screenfuls, and every mounted row here holds a decoded picture. */
export const WINDOWED = { windowSize: 5, initialNumToRender: 10 };
