import {findProblems, hashEnglish} from './find-problems';

const ENGLISH = {give: 'Give {{amount}}, up to ₹5,000'};
const HINDI = {give: '{{amount}} दें, ₹5,000 तक।'};
const RECORDED_HASHES = {give: hashEnglish(ENGLISH.give)};

function listProblemKinds({
  english = ENGLISH,
  strings = HINDI,
  englishHashes = RECORDED_HASHES,
}) {
  return findProblems(english, {language: 'hi', strings, englishHashes}).map(
    ({kind}) => kind,
  );
}

test('a current translation has no problem', () => {
  expect(listProblemKinds({})).toEqual([]);
});

test.each([
  ['an absent key', 'missing', {strings: {}}],
  ['a blank text', 'missing', {strings: {give: ' '}}],
  ['a key that English lacks', 'extra', {strings: {...HINDI, take: 'लें'}}],
  [
    'a renamed placeholder',
    'placeholder',
    {strings: {give: '{{total}} दें, ₹5,000 तक'}},
  ],
  [
    'a changed amount',
    'placeholder',
    {strings: {give: '{{amount}} दें, ₹500 तक'}},
  ],
  [
    'a word in another script',
    'script',
    {strings: {give: '{{amount}} ਦਿਓ, ₹5,000 तक'}},
  ],
  [
    'a native digit',
    'script',
    {strings: {give: '{{amount}} १ बार दें, ₹5,000 तक'}},
  ],
  ['a text without a hash', 'unrecorded', {englishHashes: {}}],
  [
    'changed English',
    'stale',
    {english: {give: 'Take {{amount}}, up to ₹5,000'}},
  ],
])('%s is reported as %s', (_description, expectedKind, change) => {
  expect(listProblemKinds(change)).toEqual([expectedKind]);
});
