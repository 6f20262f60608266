// Anything but a plain "no" protects: a flag that could not be read counts as set.
export const isProtected = (asset) => asset.isFavorite !== false || asset.isEdited !== false;
