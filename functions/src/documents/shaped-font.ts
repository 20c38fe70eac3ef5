import type * as Fontkit from 'fontkit';
import type * as HarfBuzz from 'harfbuzzjs';

interface ShapingLibraries {
  fontkit: typeof Fontkit;
  harfBuzz: typeof HarfBuzz;
}

/** The part of fontkit's `GlyphRun` that pdfkit reads. */
interface ShapedRun {
  glyphs: Pick<Fontkit.Glyph, 'id' | 'codePoints' | 'advanceWidth'>[];
  positions: Fontkit.GlyphPosition[];
  advanceWidth: number;
}

export interface ShapedFont {
  layout(text: string): ShapedRun;
}

/**
 * The characters that `glyph` stands for when a reader copies it: its own
 * character, or for a conjunct, those of its cluster that have no glyph in `run`.
 */
function listSourceCodePoints(
  font: Fontkit.Font,
  text: string,
  run: HarfBuzz.GlyphInfo[],
  glyph: HarfBuzz.GlyphInfo,
): number[] {
  const clusterEnd = run.find(({cluster}) => cluster > glyph.cluster)?.cluster;
  const codePoints = Array.from(
    text.slice(glyph.cluster, clusterEnd),
    character => character.codePointAt(0) ?? 0,
  );
  // After shaping, HarfBuzz's `codepoint` is a glyph id.
  const isDrawnBy = (codePoint: number, {codepoint}: HarfBuzz.GlyphInfo) =>
    font.glyphForCodePoint(codePoint).id === codepoint;

  const ownCodePoint = codePoints.find(value => isDrawnBy(value, glyph));
  if (ownCodePoint) return [ownCodePoint];
  const clusterGlyphs = run.filter(({cluster}) => cluster === glyph.cluster);
  return codePoints.filter(
    value => !clusterGlyphs.some(other => isDrawnBy(value, other)),
  );
}

/**
 * Opens a font for pdfkit whose text HarfBuzz shapes, because fontkit misplaces
 * many Indic conjuncts and vowel signs. fontkit still measures and subsets it.
 */
export function openShapedFont(
  {fontkit, harfBuzz}: ShapingLibraries,
  bytes: Uint8Array,
): ShapedFont {
  const font = fontkit.create(bytes) as Fontkit.Font;
  const shaper = new harfBuzz.Font(new harfBuzz.Face(new harfBuzz.Blob(bytes)));
  const buffer = new harfBuzz.Buffer();

  const shapeText = (text: string): ShapedRun => {
    buffer.reset();
    buffer.addText(text);
    buffer.guessSegmentProperties();
    harfBuzz.shape(shaper, buffer);
    const run = buffer.getGlyphInfos();
    const positions = buffer
      .getGlyphPositions()
      .map(({xAdvance, yAdvance, xOffset, yOffset}) => ({
        xAdvance,
        yAdvance,
        xOffset,
        yOffset,
      }));
    return {
      glyphs: run.map(glyph => ({
        id: glyph.codepoint,
        codePoints: listSourceCodePoints(font, text, run, glyph),
        advanceWidth: font.getGlyph(glyph.codepoint).advanceWidth,
      })),
      positions,
      // A getter, because pdfkit scales `positions` in place.
      get advanceWidth() {
        return positions.reduce((total, {xAdvance}) => total + xAdvance, 0);
      },
    };
  };
  return Object.assign(font, {layout: shapeText});
}
