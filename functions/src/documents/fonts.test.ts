import {loadFontProvider} from './fonts';

const MISSING_GLYPH_ID = 0;

async function shapeText(script, text, weight = 'regular') {
  const getFont = await loadFontProvider('assets/fonts');
  return getFont(script, weight).layout(text).glyphs;
}

describe.each(['regular', 'semibold', 'bold'])('the %s weight', weight => {
  test.each([
    ['Devanagari', 'क्षत्रिय।'],
    ['Bengali', 'সুব্রত বৰুৱা।'],
    ['Gurmukhi', 'ਗੁਰਪ੍ਰੀਤ।'],
    ['Gujarati', 'દ્વારકા।'],
    ['Oriya', 'ପଟ୍ଟନାୟକ।'],
    ['Tamil', 'முருகன்।'],
    ['Telugu', 'లక్ష్మి।'],
    ['Kannada', 'ಶ್ರೀನಿವಾಸ।'],
    ['Malayalam', 'കൃഷ്ണൻ।'],
  ])('has every glyph of a %s name and the danda', async (script, text) => {
    const glyphs = await shapeText(script, text, weight);
    expect(glyphs.map(({id}) => id)).not.toContain(MISSING_GLYPH_ID);
  });
});

test('a left vowel sign is drawn before its consonant', async () => {
  const glyphs = await shapeText('Tamil', 'செ');
  expect(
    glyphs.map(glyph => String.fromCodePoint(...glyph.codePoints)),
  ).toEqual(['ெ', 'ச']);
});

test('a conjunct is one glyph that stands for all of its characters', async () => {
  const glyphs = await shapeText('Bengali', 'ক্ষ');
  expect(
    glyphs.map(glyph => String.fromCodePoint(...glyph.codePoints)),
  ).toEqual(['ক্ষ']);
});
