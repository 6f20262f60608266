import { createRandom } from './random.js';
import { ellipse, rect, render, repeat } from './svg.js';

// Digits on a 3 × 5 grid, drawn as shapes so that no picture depends on an installed font.
const DIGITS = [0x7b6f, 0x2c97, 0x73e7, 0x73cf, 0x5bc9, 0x79cf, 0x79ef, 0x7249, 0x7bef, 0x7bcf];

/** Prints digits `size` tall. Any other character leaves a space. */
export function print(text, x, y, size, fill = '#222') {
  const dot = size / 5;
  const dotsOf = (character, place) =>
    repeat(15, (i) => {
      if (!((DIGITS[character] >> (14 - i)) & 1)) return '';
      const [left, top] = [x + (place * 4 + (i % 3)) * dot, y + Math.floor(i / 3) * dot];
      return `M${left} ${top}h${dot}v${dot}h${-dot}z`;
    });
  return `<path fill="${fill}" d="${[...text].map(dotsOf).join('')}"/>`;
}

const digits = ({ whole }, count) => repeat(count, () => whole(0, 9));

function line(random, length) {
  let text = '';
  while (text.length < length) text += `${digits(random, random.whole(2, 8))} `;
  return text.slice(0, length);
}

/** A page on a table. Every seed has the same layout and other words. */
export function page(seed) {
  const random = createRandom(`page ${seed}`);
  const box = { width: 900, height: 1200 };
  const text = repeat(32, (row) => print(line(random, 56), 140, 160 + row * 28, 14, '#333'));
  const body = `${rect(0, 0, 900, 1200, '#6b4f35')}
    <g transform="rotate(${random.between(-0.5, 0.5)} 450 600)">
    ${rect(80, 80, 740, 1040, '#eeeae2')}${text}</g>`;
  return render(body, box).jpeg({ quality: 90 }).toBuffer();
}

/** A scanned receipt. Every seed is from the same shop; `total` changes that line alone. */
export function receipt(seed, { total } = {}) {
  const shop = createRandom('shop');
  const random = createRandom(`receipt ${seed}`);
  const item = (row) =>
    print(line(random, random.whole(8, 18)), 50, 340 + row * 44, 20) +
    print(`${digits(random, 2)} ${digits(random, 2)}`, 470, 340 + row * 44, 20);
  const body = [
    rect(0, 0, 600, 1100, '#f7f6f2') + ellipse(300, 80, 90, 40, '#222'),
    repeat(4, (row) => print(line(shop, 26), 90, 150 + row * 36, 20)),
    rect(50, 310, 500, 3, '#222') + repeat(9, item) + rect(50, 750, 500, 3, '#222'),
    print('70741', 50, 780, 25) + print(String(total ?? digits(random, 4)), 450, 780, 25),
    repeat(3, (row) => print(line(shop, 24), 105, 920 + row * 36, 20)),
  ].join('');
  return render(body, { width: 600, height: 1100 }).jpeg({ quality: 90 }).toBuffer();
}

/** A conversation on a phone's screen. */
export function screenshot(seed) {
  const random = createRandom(`screenshot ${seed}`);
  const accent = random.pick(['#2f7cf6', '#1f9d61', '#8a4fd8', '#e0662b']);
  const bubble = (row) => {
    const [isMine, width, y] = [random.chance(0.5), random.between(190, 400), 170 + row * 108];
    const x = isMine ? 516 - width : 24;
    const words = (i) =>
      rect(
        x + 20,
        y + 22 + i * 28,
        (width - 40) * random.between(0.5, 1),
        12,
        isMine ? '#fff' : '#667',
        'rx="6"',
      );
    return rect(x, y, width, 84, isMine ? accent : '#e8e9ee', 'rx="22"') + repeat(2, words);
  };
  const body = [
    rect(0, 0, 540, 1170, '#fff') + rect(0, 0, 540, 140, '#f3f4f7') + print('9 41', 36, 20, 18),
    ellipse(64, 96, 26, 26, accent) + rect(106, 88, 170, 16, '#334', 'rx="8"'),
    repeat(8, bubble) + rect(24, 1070, 492, 56, '#f3f4f7', 'rx="28"'),
  ].join('');
  return render(body, { width: 540, height: 1170 }).jpeg({ quality: 92 }).toBuffer();
}
