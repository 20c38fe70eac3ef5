import type {TextStyle} from 'react-native';

import {fontFamilies, type FontWeight} from './tokens';

const SYSTEM_FONT_WEIGHTS = {
  regular: '400',
  semibold: '600',
  bold: '700',
} as const;

interface Script {
  /** `null` selects the phone's own font, which every supported Android and iOS has. */
  families: Record<FontWeight, string> | null;
  lineHeightRatio: number;
}

const LATIN: Script = {families: fontFamilies.latin, lineHeightRatio: 1.35};

/** Tallest first. Indian scripts have marks above and below the line. */
const INDIAN_SCRIPTS: (Script & {pattern: RegExp})[] = [
  // Odia, Telugu and Kannada also stack consonants below it.
  {
    pattern: /[\u0b00-\u0b7f]|[\u0c00-\u0cff]/,
    families: null,
    lineHeightRatio: 1.7,
  },
  // Bengali to Malayalam. They precede Devanagari, whose block has their full stop.
  {pattern: /[\u0980-\u0d7f]/, families: null, lineHeightRatio: 1.55},
  {
    pattern: /[\u0900-\u097f]/,
    families: fontFamilies.devanagari,
    lineHeightRatio: 1.55,
  },
];

/** Returns the font and line height for the script of `text`, whatever the app's language. */
export function getFontStyle(
  text: string,
  fontSize: number,
  weight: FontWeight,
): TextStyle {
  const {families, lineHeightRatio} =
    INDIAN_SCRIPTS.find(({pattern}) => pattern.test(text)) ?? LATIN;
  return {
    fontSize,
    lineHeight: Math.round(fontSize * lineHeightRatio),
    ...(families
      ? {fontFamily: families[weight]}
      : {fontWeight: SYSTEM_FONT_WEIGHTS[weight]}),
  };
}

const MAX_FONT_SCALE = 1.6;
const MAX_SCALED_FONT_SIZE = 26;
/** The limit where larger text would push other content or controls out of view. */
export const MAX_COMPACT_FONT_SCALE = 1.2;

/** Large text enlarges small sizes most, so that a big amount stays on one line. */
export function getMaxFontScale(fontSize: number): number {
  return Math.max(1, Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / fontSize));
}

/** Words that can be wider than a phone's line, with a generous letter width in ems. */
const WIDE_WORDS = [
  // Tamil and Malayalam
  {wordPattern: /[\u0b80-\u0bff]+|[\u0d00-\u0d7f]+/g, letterWidth: 1.15},
  // Telugu and Kannada
  {wordPattern: /[\u0c00-\u0cff]+/g, letterWidth: 0.65},
  // References
  {wordPattern: /[A-Z0-9]{12,}/g, letterWidth: 0.7},
  // Email addresses and UPI ids
  {wordPattern: /[\w.]{1,64}@[\w.]+/g, letterWidth: 0.6},
];
/** The virama of each of those four scripts, and the narrow vowel signs of Tamil and Malayalam. */
const NARROW_SIGN =
  /\u0bcd|\u0c4d|\u0ccd|\u0d4d|[\u0bbf-\u0bc2]|[\u0d3f-\u0d43]/g;
/** The part of the window's width that gutters and padding take from a line. */
const LINE_INSET = 100;

/** Estimates the widest word of `text` in ems; 0 if none matches `WIDE_WORDS`. */
function estimateWordWidth(text: string): number {
  const widths = WIDE_WORDS.flatMap(({wordPattern, letterWidth}) =>
    (text.match(wordPattern) ?? []).map(
      // NFD splits a vowel sign that stands on both sides of its consonant.
      word =>
        word.normalize('NFD').replace(NARROW_SIGN, '').length * letterWidth,
    ),
  );
  return Math.max(0, ...widths);
}

/** The most that `text` can be enlarged before its longest word breaks across lines. */
export function getFittingFontScale(
  text: string,
  fontSize: number,
  windowWidth: number,
): number {
  const wordWidth = estimateWordWidth(text) * fontSize;
  if (wordWidth === 0) return Infinity;
  return Math.max(1, (windowWidth - LINE_INSET) / wordWidth);
}
