import {getFittingFontScale, getFontStyle, getMaxFontScale} from './typography';

test.each([
  ['Give ₹500', 'Inter-Bold'],
  ['₹500 दें।', 'NotoSansDevanagari-Bold'],
])('%s uses the bundled %s', (text, expectedFamily) => {
  expect(getFontStyle(text, 20, 'bold').fontFamily).toBe(expectedFamily);
});

test("Bengali with a danda uses the phone's font", () => {
  expect(getFontStyle('₹500 দিন।', 20, 'bold')).toEqual({
    fontSize: 20,
    lineHeight: 31,
    fontWeight: '700',
  });
});

test('mixed text gets the line height of its tallest script', () => {
  expect(getFontStyle('नमस्ते, లక్ష్మి', 20, 'regular').lineHeight).toBe(34);
});

test.each([
  [12, 1.6],
  [20, 1.3],
  [36, 1],
])('font size %d scales by at most %d', (fontSize, expectedScale) => {
  expect(getMaxFontScale(fontSize)).toBe(expectedScale);
});

describe('getFittingFontScale', () => {
  const LONG_WORD = 'வாடிக்கையாளரிடம்';

  test.each(['KHCNJHB6JUPRCGZM', 'applicant@example.com'])(
    '%s stops short of the full enlargement in a narrow window',
    text => {
      expect(getFittingFontScale(text, 14, 320)).toBeLessThan(
        getMaxFontScale(14),
      );
    },
  );

  test('an English word has no limit', () => {
    expect(getFittingFontScale('Acknowledgement', 16, 320)).toBe(Infinity);
  });

  test('a wider window allows a larger scale', () => {
    expect(getFittingFontScale(LONG_WORD, 14, 412)).toBeGreaterThan(
      getFittingFontScale(LONG_WORD, 14, 320),
    );
  });

  test('text is never reduced', () => {
    expect(getFittingFontScale(LONG_WORD, 24, 320)).toBe(1);
  });
});
