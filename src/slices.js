import { SLICE_MS } from './constants.js';

// There is one JavaScript thread, so all long work shares one slice of it.
let sliceStart = 0;
let resting = null;

// The size of the gap counts, so that setting the clock back cannot stretch a slice.
const isSpent = () => Math.abs(Date.now() - sliceStart) >= SLICE_MS;

function rest() {
  resting ??= new Promise((resolve) => setTimeout(resolve)).then(() => {
    resting = null;
    sliceStart = Date.now();
  });
  return resting;
}

/** Runs one short piece of work, after giving the thread back if the slice is used up. */
export async function inSlice(work) {
  while (isSpent()) await rest();
  return work();
}

/** Runs a generator to its end, giving the thread back between slices. */
export async function runInSlices(steps) {
  for (;;) {
    while (isSpent()) await rest();
    const { done, value } = steps.next();
    if (done) return value;
  }
}
