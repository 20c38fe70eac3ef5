import toAscii from 'any-ascii';

import {splitByScript, toDrawableText} from './scripts';

test.each([
  ['Tamil', 'மாதிரி கடை', 'Matiri Katai'],
  ['Gujarati', 'કમલ', 'Kamal'],
  ['Cyrillic', 'Магазин', 'Magazin'],
])('transliterates %s', (_script, text, expected) => {
  expect(toDrawableText(text, toAscii)).toBe(expected);
});

test('keeps Devanagari with its joiners, accented Latin and the rupee sign', () => {
  const text = 'र्\u200dया Café ₹5';
  expect(toDrawableText(text, toAscii)).toBe(text);
});

test('removes emoji and control characters', () => {
  expect(toDrawableText('Shop 🙏🏽\u0000\nNo. 1', toAscii)).toBe('Shop No. 1');
});

test('splits text into one run per font', () => {
  expect(splitByScript('PAN आवेदन ₹107')).toEqual([
    {text: 'PAN ', script: 'latin'},
    {text: 'आवेदन', script: 'devanagari'},
    {text: ' ₹107', script: 'latin'},
  ]);
});
