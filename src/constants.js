// Every threshold and limit, with its reason. This file imports nothing.

export const SECOND_MS = 1000;
export const DAY_MS = 86_400 * SECOND_MS;

// ---- What may be proposed. The second look can only narrow these. ----

export const RESAVED_MAX_DISTANCE = 6;
export const SIMILAR_MAX_DISTANCE = 12;
export const SIMILAR_MAX_GAP_MS = 60 * SECOND_MS;
export const SIMILAR_MAX_DURATION_GAP_SEC = 2;
export const BLURRY_BELOW = 60;

// Sizes are decimal, as both systems' storage screens show them.
export const DEFAULT_SETTINGS = { largeThresholdBytes: 50_000_000, screenshotAgeDays: 90 };

// ---- Grouping ----

// Keepers that an item is examined against, per category. Each costs up to two picture loads.
export const MAX_LOOKS_PER_ITEM = 4;

// Neighbours compared on each side, in time or in a crowded hash bucket. Keeps a burst linear.
export const SEARCH_REACH = 16;

// ---- The scan ----

export const BATCH_SIZE = 200;

// Loads in flight. Enough to hide the system's latency, few enough for a phone's memory.
export const SCAN_CONCURRENCY = 4;

// Decoded items kept between second looks, about 1 MB a picture.
export const PICTURES_KEPT = 16;

// A load that takes this long is treated as hung.
export const ITEM_TIMEOUT_MS = 30 * SECOND_MS;

// The slowest reading that SHA-256 is given time for, so that a 4 GB video is not called hung.
export const SLOWEST_HASH_BYTES_PER_MS = 10_000;

// Above the 200 MP of today's largest phone sensors. Anything past it is skipped unopened.
export const MAX_PICTURE_PIXELS = 250_000_000;

// Long work gives the thread back this often, so that a touch is never kept waiting.
export const SLICE_MS = 16;

// Both systems report one change as a flurry of events.
export const CHANGE_SETTLE_MS = 2 * SECOND_MS;

// ---- Saved data ----

// A shard is rewritten whole. This keeps one near 30 kB, far below Android's 2 MB a value.
export const ROWS_PER_SHARD = 200;

// ---- Review, deletion and purchase ----

export const UNDO_LIMIT = 50;
export const PAID_CATEGORIES = ['resaved', 'similar', 'blurry'];
export const STORE_TIMEOUT_MS = 10 * SECOND_MS;
export const TOAST_MS = 4 * SECOND_MS;

// Long enough that a scroll or a tap does not swap the main picture.
export const HOLD_MS = 200;

// A group that has just appeared takes no decision, so that a double tap cannot decide two.
export const GROUP_SETTLE_MS = 400;

// A drag shorter than this, in points, springs back and decides nothing.
export const SWIPE_DISTANCE = 80;

// Android refuses a larger trash request, and the media library does not split one.
export const TRASH_REQUEST_LIMIT = 2000;

// Longest sides, in pixels, of the pictures that screens ask for.
export const THUMBNAIL_SIDE = 256;
export const PREVIEW_SIDE = 1440;

// ---- Analysis ----

// The longest side of the picture that every measurement is taken on.
export const PICTURE_SIDE = 512;

// The downscale crosses from native code as a JPEG. Lower qualities add edges of their own.
export const PICTURE_JPEG_QUALITY = 0.95;
