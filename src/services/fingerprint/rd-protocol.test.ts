import {parseScannerXml} from '@contract';

import {buildPidOptions} from './rd-protocol';

test("the partner's options replace the defaults", () => {
  const xml = buildPidOptions({env: 'PP', fType: 0, wadh: 'a+b/c='});
  expect(parseScannerXml(xml).PidOptions.Opts).toMatchObject({
    env: 'PP',
    fType: '0',
    wadh: 'a+b/c=',
  });
});

test('a wadh that contains markup is rejected', () => {
  expect(() => buildPidOptions({wadh: 'a" env="S'})).toThrow();
});
