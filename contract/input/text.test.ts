import {codeSchema, createParagraphSchema, personNameSchema} from './text';

test('a name loses control characters and direction marks', () => {
  expect(personNameSchema.parse(' \u202eSample\u001b\t Name\n')).toBe(
    'Sample Name',
  );
});

test('a name keeps the joiner that Devanagari spelling needs', () => {
  expect(personNameSchema.parse('क्\u200dष')).toBe('क्\u200dष');
});

test('a paragraph keeps its line breaks', () => {
  expect(createParagraphSchema(50).parse('one \r\ntwo')).toBe('one\ntwo');
});

test('a code loses a lone surrogate', () => {
  expect(codeSchema.parse('ab12\ud83d')).toBe('AB12');
});
