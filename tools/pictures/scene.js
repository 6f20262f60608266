import { createRandom } from './random.js';
import { ellipse, polygon, rect, render, repeat } from './svg.js';

// Red, green and blue of the sky's top and foot, the rock, the ground and the leaves.
const PALETTES = [
  ['3b7dd0', 'cfe6f5', '55607a', '6f9a3c', '24522c'],
  ['40508f', 'ffbe82', '5b4566', '8a7a3a', '2c3a2a'],
  ['5b9bd5', 'f3ead2', '7d6f68', 'c2a148', 'b4561f'],
  ['2f6fb8', 'e3eef8', '4d5b70', 'dde6ee', '1f4038'],
  ['2b8fc4', 'fbe3c0', 'a4583a', 'd3a066', '4c6b35'],
  ['7a86c8', 'fbd9dc', '62648c', '5d9152', 'cf7fa0'],
].map((colours) => colours.map((hex) => [...Buffer.from(hex, 'hex')]));
const FLOWERS = ['#f7d53c', '#e8452f', '#ffffff', '#a66fd6'];
const WHITE = [255, 255, 255];
const BLACK = [0, 0, 0];

const mix = (a, b, share) => a.map((value, i) => Math.round(value + (b[i] - value) * share));
const css = (colour) => `rgb(${colour})`;
const shade = (colour, amount) => css(mix(colour, amount > 0 ? WHITE : BLACK, Math.abs(amount)));

/** A skyline by midpoint displacement, as [x, y] points. */
function ridge({ between }, width, level, roughness) {
  const height = (spread) => between(-spread, spread);
  let points = [0, 0.5, 1].map((x) => [x * width, level + height(roughness)]);
  for (let spread = roughness * 0.8; points.length < 128; spread *= 0.54) {
    points = points.flatMap(([x, y], i) => {
      const next = points[i + 1];
      if (!next) return [[x, y]];
      return [
        [x, y],
        [(x + next[0]) / 2, (y + next[1]) / 2 + height(spread)],
      ];
    });
  }
  return points;
}

function sky({ between, whole }, { width, height }, [top, foot]) {
  const cloud = () => {
    const [x, y, size] = [between(0, width), between(0, height * 0.3), between(50, 150)];
    const puff = () => [x + between(-size, size), y + between(-size, size) / 6];
    return repeat(12, () => ellipse(...puff(), size / 2, size / 5, 'url(#glow)', 0.7));
  };
  const [x, y] = [between(0.1, 0.9) * width, between(0.06, 0.25) * height];
  return `<linearGradient id="sky" x2="0" y2="0.6">
      <stop stop-color="${css(top)}"/><stop offset="1" stop-color="${css(foot)}"/></linearGradient>
    <radialGradient id="glow">
      <stop stop-color="#fff"/><stop offset="1" stop-color="#fff" stop-opacity="0"/></radialGradient>
    ${rect(0, 0, width, height, 'url(#sky)')}${ellipse(x, y, 130, 130, 'url(#glow)', 0.7)}
    ${ellipse(x, y, 24, 24, '#fffbe8')}${repeat(whole(2, 6), cloud)}`;
}

function mountains(random, { width, height }, level, colour) {
  const { between, pick } = random;
  const points = ridge(random, width, level, height * between(0.07, 0.17));
  const crag = () => {
    const [x, top] = pick(points.slice(4, -4));
    const y = top + 10 + between(0, 1) ** 2 * 170;
    const size = between(6, 26);
    const corners = [x, y, x + size * between(0.2, 0.8), y + size * 1.6, x - size / 2, y + size];
    return polygon(corners, shade(colour, between(-0.3, 0.45)), 0.7);
  };
  return polygon([...points, width, height, 0, height], css(colour)) + repeat(170, crag);
}

function tree({ between, chance }, x, y, size, leaves) {
  const trunk = rect(x - size / 40, y - size / 2, size / 20, size / 2, '#3a2a1e');
  const tone = () => shade(leaves, between(-0.45, 0.25));
  if (chance(0.5)) {
    const bough = (i) => {
      const foot = y - size * (0.12 + i * 0.085);
      const reach = size * (0.25 - i * 0.024);
      const corners = [x - reach, foot, x, foot - size * 0.2, x + reach, foot + between(-3, 3)];
      return polygon(corners, tone());
    };
    return trunk + repeat(9, bough);
  }
  const clump = () => {
    const [angle, reach] = [between(0, 7), size * 0.3 * Math.sqrt(between(0, 1))];
    const [cx, cy] = [x + Math.cos(angle) * reach, y - size * 0.62 + Math.sin(angle) * reach];
    return ellipse(cx, cy, size / 16, size / 21, tone());
  };
  return trunk + repeat(70, clump);
}

function cabin({ pick }, x, y, size) {
  const window = (i) =>
    rect(x + size * (0.14 + i * 0.28), y - size * 0.4, size / 7, size / 6, '#fe9');
  const roof = [
    x - size / 10,
    y - size * 0.55,
    x + size / 2,
    y - size,
    x + size * 1.1,
    y - size * 0.55,
  ];
  const wall = rect(x, y - size * 0.56, size, size * 0.56, pick(['#a5352a', '#eee6d4', '#c9922e']));
  return wall + polygon(roof, '#39333a') + repeat(3, window);
}

function meadow(random, { width, height }, level, [top, foot, , ground, leaves]) {
  const { between, whole, chance, pick } = random;
  const points = ridge(random, width, level, height * 0.04);
  const lowest = Math.max(...points.map(([, y]) => y));
  const spot = () => [between(0, width), between(lowest, height)];
  const nearness = (y) => 0.3 + (y - lowest) / (height - lowest);
  const patch = () =>
    ellipse(...spot(), between(60, 240), between(6, 22), shade(ground, between(-0.4, 0.25)), 0.5);
  const tuft = () => {
    const [x, y] = spot();
    const size = 16 * nearness(y);
    const blade = [x - size / 6, y, x + between(-5, 5), y - size, x + size / 6, y];
    return polygon(blade, shade(ground, between(-0.5, 0.35)));
  };
  const petals = pick(FLOWERS);
  const flower = () => {
    const [x, y] = spot();
    return ellipse(x, y, 3.4 * nearness(y), 2.6 * nearness(y), petals);
  };
  const [lakeX, lakeY] = [between(0, width), lowest + 60];
  const ripple = () =>
    rect(lakeX + between(-220, 160), lakeY + between(-28, 28), between(15, 60), 1.6, css(foot));
  const lake = ellipse(lakeX, lakeY, 340, 48, css(mix(top, foot, 0.3))) + repeat(50, ripple);
  const farTree = () => {
    const [x, y] = pick(points);
    return tree(random, x, y + 10, between(35, 85), leaves);
  };
  const nearTree = () =>
    tree(random, between(0, width), height * between(0.92, 1.02), between(220, 520), leaves);
  return [
    polygon([...points, width, height, 0, height], css(ground)),
    repeat(24, patch) + repeat(900, tuft) + repeat(whole(30, 160), flower),
    chance(0.5) ? lake : '',
    repeat(whole(6, 20), farTree),
    chance(0.6) ? cabin(random, between(0.1, 0.8) * width, lowest + 10, between(60, 130)) : '',
    repeat(whole(1, 3), nearTree),
  ].join('');
}

/** A sharp, textured landscape. Each seed is another place. */
export function scene(seed, { width = 1024, height = 768 } = {}) {
  const random = createRandom(`scene ${seed}`);
  const scale = Math.sqrt((1024 * 768) / (width * height));
  const box = { width: width * scale, height: height * scale };
  const palette = random.pick(PALETTES);
  const [, haze, rock] = palette;
  const horizon = box.height * random.between(0.55, 0.76);
  const range = (i) =>
    mountains(random, box, horizon * (0.58 + i * 0.16), mix(rock, haze, 0.5 - i * 0.25));
  const body = sky(random, box, palette) + repeat(3, range) + meadow(random, box, horizon, palette);
  return render(body, box, { width, height }).jpeg({ quality: 92 }).toBuffer();
}
