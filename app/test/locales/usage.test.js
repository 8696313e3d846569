import { globSync, readFileSync } from 'node:fs';

import { listKeys, NAMESPACES } from './messages';

// These socket event names look like keys.
const SOCKET_EVENT_PATTERN = /'(account\.changed|chat\.(message|read)|rider\.(changed|location))'/g;
const INTERPOLATION_PATTERN = /\$\{([^{}`]|\{[^{}`]*\})*\}/g;
const KEY_LITERAL_PATTERN = new RegExp(`(?<=['"\`])(${NAMESPACES.join('|')})\\.[\\w.*]+(?=['"\`])`, 'g');

/** Returns the keys and key prefixes that the file at `path` names, with * for each interpolated part. */
function listKeyReferences(path) {
  const source = readFileSync(path, 'utf8').replace(SOCKET_EVENT_PATTERN, '');
  return [source, source.replace(INTERPOLATION_PATTERN, '*')].flatMap(
    (text) => text.match(KEY_LITERAL_PATTERN) ?? [],
  );
}

function buildKeyPattern(reference) {
  return new RegExp(`^${reference.replaceAll('.', '\\.').replaceAll('*', '\\w+')}(\\.|$)`);
}

const KEYS = listKeys('en');
const KEY_PATTERNS = [...new Set(globSync(`${__dirname}/../../src/**/*.js`).flatMap(listKeyReferences))].map(
  buildKeyPattern,
);

test('every key that the code names exists', () => {
  expect(KEY_PATTERNS.filter((pattern) => !KEYS.some((key) => pattern.test(key)))).toEqual([]);
});

test('every key is named by the code', () => {
  expect(KEYS.filter((key) => !KEY_PATTERNS.some((pattern) => pattern.test(key)))).toEqual([]);
});
