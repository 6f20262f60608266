import { spawnSync } from 'node:child_process';

function rulesBrokenBy(file, code) {
  const args = [
    'node_modules/eslint/bin/eslint.js',
    '--format=json',
    '--stdin',
    `--stdin-filename=${file}`,
  ];
  const { stdout } = spawnSync(process.execPath, args, { input: code, encoding: 'utf8' });
  return JSON.parse(stdout)[0].messages.map(({ ruleId }) => ruleId);
}

test.each([
  [
    'src/screens/x.jsx',
    "fetch('/'); globalThis.WebSocket;",
    ['no-restricted-globals', 'no-restricted-properties'],
  ],
  [
    'src/grouping/x.js',
    "import 'react'; Date.now();",
    ['no-restricted-imports', 'no-restricted-globals'],
  ],
  ['src/scan/x.js', "import '../library/libraryApi.js';", ['no-restricted-imports']],
])('lint stops %s from doing `%s`', (file, code, rules) => {
  expect(rulesBrokenBy(file, code)).toEqual(rules);
});
