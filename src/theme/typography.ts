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

/** Large text enlarges small sizes most, so that a big amount stays on one line. */
export function getMaxFontScale(fontSize: number): number {
  return Math.max(1, Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / fontSize));
}
