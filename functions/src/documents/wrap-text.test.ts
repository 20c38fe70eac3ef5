import {wrapText} from './wrap-text';

const fitsLine = line => line.length <= 7;

test('breaks at spaces', () => {
  expect(wrapText('one two three', fitsLine)).toEqual(['one two', 'three']);
});

test('breaks inside a word that is wider than a line', () => {
  expect(wrapText('abcdefghij k', fitsLine)).toEqual(['abcdefg', 'hij k']);
});

test('keeps a vowel sign with its consonant', () => {
  expect(wrapText('काकाकाका', fitsLine)).toEqual(['काकाका', 'का']);
});

test('ends line maxLines with an ellipsis', () => {
  expect(wrapText('one two three four', fitsLine, 2)).toEqual([
    'one two',
    'three…',
  ]);
});
