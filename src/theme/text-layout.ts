/** Words in these languages are about a quarter wider than in the others. */
const WIDE_LANGUAGES = ['kn', 'ml', 'ta', 'te'];
const WIDE_LANGUAGE_SCALE = 1.25;

/** The minimum window width of each layout, for English at the default text size. */
const MIN_WIDTHS = {
  rowIcon: 360,
  fourTiles: 320,
  sideBySide: 280,
  threeTiles: 230,
  decorativeIcon: 230,
};

export interface TextLayout {
  isWideLanguage: boolean;
  /** A list row has no room for an icon as well as a value. */
  isNarrow: boolean;
  /** Two columns of text would break words, so one goes under the other. */
  isStacked: boolean;
  /** One word can fill a line, so text has no decorative icon or other text beside it. */
  isCramped: boolean;
  tileColumnCount: 2 | 3 | 4;
}

function getTileColumnCount(effectiveWidth: number) {
  if (effectiveWidth >= MIN_WIDTHS.fourTiles) return 4;
  return effectiveWidth >= MIN_WIDTHS.threeTiles ? 3 : 2;
}

/** Treats large text and a wide language as a proportionally narrower window. */
export function getTextLayout(
  {width, fontScale}: {width: number; fontScale: number},
  language: string,
): TextLayout {
  const isWideLanguage = WIDE_LANGUAGES.includes(language);
  const languageScale = isWideLanguage ? WIDE_LANGUAGE_SCALE : 1;
  const effectiveWidth = width / fontScale / languageScale;
  return {
    isWideLanguage,
    isNarrow: effectiveWidth < MIN_WIDTHS.rowIcon,
    isStacked: effectiveWidth < MIN_WIDTHS.sideBySide,
    isCramped: effectiveWidth < MIN_WIDTHS.decorativeIcon,
    tileColumnCount: getTileColumnCount(effectiveWidth),
  };
}
