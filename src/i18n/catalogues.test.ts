import {readdirSync, readFileSync} from 'node:fs';

import {CATALOGUES} from './catalogues';

function listStrings(node, path = '') {
  if (typeof node === 'string') return [[path, node]];
  return Object.entries(node).flatMap(([key, child]) =>
    listStrings(child, `${path}.${key}`),
  );
}

function getPlaceholders(catalogue) {
  return Object.fromEntries(
    listStrings(catalogue).map(([path, text]) => [
      path,
      new Set(text.match(/{{\w+}}/g)),
    ]),
  );
}

function readSources(directory) {
  return readdirSync(directory, {recursive: true})
    .filter(path => /(?<!\.test)\.tsx?$/.test(path) && !path.startsWith('i18n'))
    .map(path => readFileSync(`${directory}/${path}`, 'utf8'));
}

test('Hindi uses the same placeholders as English', () => {
  expect(getPlaceholders(CATALOGUES.hi)).toEqual(
    getPlaceholders(CATALOGUES.en),
  );
});

test('every schema error code has a message', () => {
  const source = ['contract', 'src'].flatMap(readSources).join('\n');
  const codes = [...source.matchAll(/\berror: '(\w+)'/g)].map(
    match => match[1],
  );
  expect(codes.filter(code => !(code in CATALOGUES.en.invalid))).toEqual([]);
});
