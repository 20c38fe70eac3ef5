import toAscii from 'any-ascii';

import {splitByScript, toDrawableText} from './scripts';

test.each(['முருகன் செல்வம்', 'সুব্রত দাস', 'കൃഷ്ണൻ'])(
  'keeps %s in its own script',
  name => {
    expect(toDrawableText(name, toAscii)).toBe(name);
  },
);

test('transliterates a script that has no font', () => {
  expect(toDrawableText('Магазин', toAscii)).toBe('Magazin');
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
    {text: 'PAN ', script: 'Latin'},
    {text: 'आवेदन', script: 'Devanagari'},
    {text: ' ₹107', script: 'Latin'},
  ]);
});

test('a danda or joiner stays in the Indic run before it', () => {
  expect(splitByScript('র\u200d্যাব।')).toEqual([
    {text: 'র\u200d্যাব।', script: 'Bengali'},
  ]);
});

test('a danda after Latin text uses the Devanagari font', () => {
  expect(splitByScript('₹5।').at(-1)).toEqual({
    text: '।',
    script: 'Devanagari',
  });
});
