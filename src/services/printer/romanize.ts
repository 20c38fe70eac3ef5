/** Devanagari to Malayalam. These nine blocks share one layout, so offsets identify letters in all. */
const INDIC_WORD = /[\u0900-\u0d7f]+/g;
const BLOCK_SIZE = 0x80;
/** Scripts before Odia do not pronounce the inherent vowel at the end of a word. */
const ODIA_BLOCK_START = 0xb00;

const VOWELS = 'a i i u u ri li e e e ai o o o au'.split(' ');
const VOWEL_SIGNS = 'a i i u u ri ri e e e ai o o o au'.split(' ');
const CONSONANTS =
  'k kh g gh n ch chh j jh n t th d dh n t th d dh n n p ph b bh m y r r l l l v sh sh s h'.split(
    ' ',
  );

const OFFSETS = {
  firstVowel: 0x06,
  firstConsonant: 0x15,
  nukta: 0x3c,
  firstVowelSign: 0x3e,
  virama: 0x4d,
};

/** Nasal marks, visarga and the vowel "a", by offset. */
const OTHER_LETTERS: Record<number, string> = {
  0x01: 'n',
  0x02: 'n',
  0x03: 'h',
  0x05: 'a',
  0x50: 'om',
  0x70: 'n',
};

function romanizeLetter(offset: number): string {
  return (
    CONSONANTS[offset - OFFSETS.firstConsonant] ??
    VOWEL_SIGNS[offset - OFFSETS.firstVowelSign] ??
    VOWELS[offset - OFFSETS.firstVowel] ??
    OTHER_LETTERS[offset] ??
    ''
  );
}

function romanizeWord(word: string): string {
  const keepsFinalVowel = word.charCodeAt(0) >= ODIA_BLOCK_START;
  const offsets = [...word]
    .map(character => character.charCodeAt(0) % BLOCK_SIZE)
    .filter(offset => offset !== OFFSETS.nukta);

  const letters = offsets.map((offset, index) => {
    const nextOffset = offsets[index + 1];
    const isConsonant =
      CONSONANTS[offset - OFFSETS.firstConsonant] !== undefined;
    const hasInherentVowel =
      nextOffset === undefined
        ? keepsFinalVowel
        : nextOffset < OFFSETS.firstVowelSign || nextOffset > OFFSETS.virama;
    return (
      romanizeLetter(offset) + (isConsonant && hasInherentVowel ? 'a' : '')
    );
  });
  return letters.join('').replace(/^./, initial => initial.toUpperCase());
}

/** Spells words of Indic scripts in Latin letters, approximately: "शर्मा किराना" is "Sharma Kirana". */
export function romanizeText(text: string): string {
  return text.replace(INDIC_WORD, romanizeWord);
}
