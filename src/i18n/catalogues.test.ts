import {readdirSync, readFileSync} from 'node:fs';

import {buildCatalogue} from './catalogues';

function readSources(directory) {
  return readdirSync(directory, {recursive: true})
    .filter(path => /(?<!\.test)\.tsx?$/.test(path) && !path.startsWith('i18n'))
    .map(path => readFileSync(`${directory}/${path}`, 'utf8'));
}

test('every schema error code has a message', () => {
  const source = ['contract', 'src'].flatMap(readSources).join('\n');
  const codes = [...source.matchAll(/\berror: '(\w+)'/g)].map(
    match => match[1],
  );
  const {invalid} = buildCatalogue('en');
  expect(codes.filter(code => !(code in invalid))).toEqual([]);
});
