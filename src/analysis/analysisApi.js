import { hashesOf } from './hashes.js';

// Part of the cache's name. Change it whenever a measurement or a verdict could come out differently.
export const ANALYSIS_VERSION = 'a1';

function thumbnailOf({ width, height, rgba }) {
  const cells = new Float32Array(1024);
  const counts = new Float32Array(1024);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const cell = (((y * 32) / height) | 0) * 32 + (((x * 32) / width) | 0);
      cells[cell] += rgba[(y * width + x) * 4 + 1];
      counts[cell]++;
    }
  }
  return cells.map((sum, cell) => sum / (counts[cell] || 1));
}

function laplacianVariance({ width, height, rgba }) {
  let squares = 0;
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1; x < width - 1; x++) {
      const i = (y * width + x) * 4 + 1;
      const around = rgba[i - 4] + rgba[i + 4] + rgba[i - width * 4] + rgba[i + width * 4];
      squares += (around - 4 * rgba[i]) ** 2;
    }
  }
  return squares / (width * height);
}

function difference(a, b) {
  const other = thumbnailOf(b);
  return thumbnailOf(a).reduce((sum, value, i) => sum + Math.abs(value - other[i]), 0) / 1024;
}

export function firstLook(picture) {
  const thumbnail = thumbnailOf(picture);
  const sharpness = Math.round(laplacianVariance(picture) * 10) / 10;
  const isFlat = Math.max(...thumbnail) - Math.min(...thumbnail) < 6;
  return { ...hashesOf(thumbnail), sharpness, isSoft: sharpness < 30, isFlat };
}

export const isSamePicture = (copy, keeper) => difference(copy, keeper) < 1.5;
export const isSameScene = (a, b) => difference(a, b) < 12;
