import {loadFontProvider} from '@server/documents/fonts';
import {getFittingFontScale, getMaxFontScale} from '@theme/typography';

import {readTranslation} from './catalogue-files';

const WINDOW_WIDTH = 320;
/** The line of a card: the window without its gutters and the card's padding. */
const LINE_WIDTH = 248;
const SMALL_FONT_SIZE = 14;
const TITLE_FONT_SIZE = 24;

describe.each([
  ['ta', 'Tamil'],
  ['ml', 'Malayalam'],
  ['kn', 'Kannada'],
  ['te', 'Telugu'],
])('in %s, with the largest text on a narrow phone', (language, script) => {
  async function listBrokenWords(keyPattern, fontSize) {
    const font = (await loadFontProvider('assets/fonts'))(script, 'bold');
    const measureWord = word => {
      const fontScale = Math.min(
        getMaxFontScale(fontSize),
        getFittingFontScale(word, fontSize, WINDOW_WIDTH),
      );
      return (
        (font.layout(word).advanceWidth / font.unitsPerEm) *
        fontSize *
        fontScale
      );
    };
    const words = Object.entries(readTranslation(language).strings)
      .filter(([key]) => keyPattern.test(key))
      .flatMap(([, text]) => text.match(/[\u0b80-\u0d7f]+/g) ?? []);
    expect(words).not.toHaveLength(0);
    return [...new Set(words)].filter(word => measureWord(word) > LINE_WIDTH);
  }

  test('every word fits a card as small text', async () => {
    expect(await listBrokenWords(/./, SMALL_FONT_SIZE)).toEqual([]);
  });

  test("every word of a result's title fits its card", async () => {
    const titleKey = /^(cash\.instructions|receipt\.enquiry)\.\w+\.title$/;
    expect(await listBrokenWords(titleKey, TITLE_FONT_SIZE)).toEqual([]);
  });
});
