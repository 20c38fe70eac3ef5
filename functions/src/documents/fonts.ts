import {readFileSync} from 'node:fs';
import path from 'node:path';

import type {Script} from './scripts';
import {openShapedFont, type ShapedFont} from './shaped-font';

const WEIGHTS = {
  regular: {name: 'Regular', value: 400},
  semibold: {name: 'SemiBold', value: 600},
  bold: {name: 'Bold', value: 700},
};
export type FontWeight = keyof typeof WEIGHTS;

/** The families that the app ships too. Their files are in `fontDirectory`. */
const APP_FAMILIES: Partial<Record<Script, string>> = {
  Latin: 'Inter',
  Devanagari: 'NotoSansDevanagari',
};

export type FontProvider = (script: Script, weight: FontWeight) => ShapedFont;

/** An instance parses each font once, when a document first needs it. */
const openedFonts = new Map<string, ShapedFont>();

function resolveFontPath(
  fontDirectory: string,
  script: Script,
  weight: FontWeight,
): string {
  const {name, value} = WEIGHTS[weight];
  const appFamily = APP_FAMILIES[script];
  if (appFamily) return path.join(fontDirectory, `${appFamily}-${name}.ttf`);
  const packageName = `@expo-google-fonts/noto-sans-${script.toLowerCase()}`;
  const style = `${value}${name}`;
  return require.resolve(
    `${packageName}/${style}/NotoSans${script}_${style}.ttf`,
  );
}

/** Loads the shaping libraries, and returns the lookup of a script's font. */
export async function loadFontProvider(
  fontDirectory: string,
): Promise<FontProvider> {
  const [fontkit, harfBuzz] = await Promise.all([
    import('fontkit'),
    import('harfbuzzjs'),
  ]);
  return (script, weight) => {
    const key = `${script}/${weight}`;
    let font = openedFonts.get(key);
    if (!font) {
      const fontPath = resolveFontPath(fontDirectory, script, weight);
      font = openShapedFont({fontkit, harfBuzz}, readFileSync(fontPath));
      openedFonts.set(key, font);
    }
    return font;
  };
}
