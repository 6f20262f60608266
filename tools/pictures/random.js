/** A seeded source of choices: the same seed always draws the same picture. */
export function createRandom(seed) {
  let state = 2166136261;
  for (const character of String(seed))
    state = Math.imul(state ^ character.codePointAt(0), 16777619);

  function next() {
    state = (Math.imul(state, 1664525) + 1013904223) | 0;
    const mixed = Math.imul(state ^ (state >>> 16), 0x45d9f3b);
    return ((mixed ^ (mixed >>> 16)) >>> 0) / 2 ** 32;
  }

  const between = (low, high) => low + next() * (high - low);
  const whole = (low, high) => Math.floor(between(low, high + 1));
  return {
    between,
    whole,
    chance: (share) => next() < share,
    pick: (list) => list[whole(0, list.length - 1)],
  };
}
