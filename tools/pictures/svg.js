import sharp from 'sharp';

export const repeat = (count, draw) => Array.from({ length: count }, (_, i) => draw(i)).join('');

export const rect = (x, y, width, height, fill, more = '') =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" ${more}/>`;

export const ellipse = (x, y, rx, ry, fill, opacity = 1) =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}" fill-opacity="${opacity}"/>`;

export const polygon = (points, fill, opacity = 1) =>
  `<polygon points="${points.join(' ')}" fill="${fill}" fill-opacity="${opacity}"/>`;

/** Draws `body`, laid out in `box`, at `size` pixels. */
export const render = (body, box, size = box) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}"
      viewBox="0 0 ${box.width} ${box.height}" preserveAspectRatio="none">${body}</svg>`),
  );
