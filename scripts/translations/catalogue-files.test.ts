import {LANGUAGES} from '@contract';

import {getEnglishTree, readTranslation} from './catalogue-files';
import {findProblems} from './find-problems';
import {flattenTree} from './string-tree';

test.each(LANGUAGES.filter(language => language !== 'en'))(
  '`npm run translations -- check %s` finds no problem',
  language => {
    const english = flattenTree(getEnglishTree(language));
    expect(findProblems(english, readTranslation(language))).toEqual([]);
  },
);

test('no string needs Intl.PluralRules, which Hermes lacks', () => {
  const pluralEntries = Object.entries(
    flattenTree(getEnglishTree('hi')),
  ).filter(
    ([key, text]) => /_(one|other)$/.test(key) || /{{count\b/.test(text),
  );
  expect(pluralEntries).toEqual([]);
});
