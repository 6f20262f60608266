import path from 'node:path';
import { parseArgs } from 'node:util';
import { InputError } from './inputError.js';
import { jsonOf, printable, summaryOf } from './report.js';
import { scanFolder } from './scanFolder.js';

const USAGE = 'Usage: npm run scan -- FOLDER [--json]';
const OPTIONS = { json: { type: 'boolean' }, help: { type: 'boolean', short: 'h' } };

function readArguments() {
  const { values, positionals } = parseArgs({ options: OPTIONS, strict: false });
  const unknown = Object.keys(values).find((name) => !Object.hasOwn(OPTIONS, name));
  if (unknown) throw new InputError(`Unknown option "${unknown}". ${USAGE}`);
  if (!values.help && (positionals.length !== 1 || !positionals[0])) throw new InputError(USAGE);
  return { ...values, folder: positionals[0] };
}

/** A terminal gets one line that updates. A log gets a line for each quarter. */
function createProgress(stream) {
  const steps = stream.isTTY ? 100 : 4;
  let shown = 0;
  return ({ processed, total }) => {
    const step = Math.floor((processed / total) * steps);
    if (!(step > shown)) return;
    shown = step;
    stream.write(`Scanning ${processed} of ${total}${stream.isTTY && step < steps ? '\r' : '\n'}`);
  };
}

async function main() {
  const { folder, json, help } = readArguments();
  if (help) return console.log(USAGE);

  const showProgress = createProgress(process.stderr);
  let total = 0;
  // npm runs a script in the project's root, and keeps the caller's folder in INIT_CWD.
  const results = await scanFolder(path.resolve(process.env.INIT_CWD ?? '', folder), (progress) => {
    total = progress.total;
    if (!json) showProgress(progress);
  });
  for (const note of results.notes) console.error(printable(note));
  console.log(json ? jsonOf(results) : summaryOf(results, total));
}

try {
  await main();
} catch (error) {
  if (!(error instanceof InputError)) throw error;
  console.error(printable(error.message));
  process.exitCode = 1;
}
