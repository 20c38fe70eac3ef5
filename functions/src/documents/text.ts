import type {FontWeight} from './fonts';
import type {Pdf} from './pdf';
import {splitByScript, toDrawableText} from './scripts';
import {PDF_COLORS} from './theme';
import {wrapText} from './wrap-text';

/** As multiples of the font size. They leave room for Indic vowel signs. */
const LINE_HEIGHT = 1.4;
const BASELINE_OFFSET = 1.05;

const ALIGNMENT_FACTORS = {left: 0, center: 0.5, right: 1};

export interface TextStyle {
  width: number;
  size: number;
  weight?: FontWeight;
  color?: string;
  align?: keyof typeof ALIGNMENT_FACTORS;
  /** Longer text shrinks as far as `minSize`, and then ends in an ellipsis. */
  maxLines?: number;
  minSize?: number;
}

/** `x` and `y` are the top left corner of the box. */
export interface TextBox extends TextStyle {
  x: number;
  y: number;
}

function measureLine(
  {canvas, getFont}: Pdf,
  line: string,
  size: number,
  weight: FontWeight = 'regular',
) {
  const runs = splitByScript(line).map(({text, script}) => {
    const font = getFont(script, weight);
    const width = canvas.font(font, size).widthOfString(text);
    return {text, script, font, width};
  });
  return {runs, width: runs.reduce((total, run) => total + run.width, 0)};
}

function layOutText(pdf: Pdf, text: string, style: TextStyle) {
  const {width, weight, maxLines = Infinity, minSize = style.size} = style;
  const drawable = toDrawableText(text, pdf.toAscii);
  let size = style.size;
  const fitsLine = (line: string) =>
    measureLine(pdf, line, size, weight).width <= width;
  while (size > minSize && wrapText(drawable, fitsLine).length > maxLines) {
    size = Math.max(minSize, size - 1);
  }
  const lines = wrapText(drawable, fitsLine, maxLines);
  return {lines, size, height: lines.length * size * LINE_HEIGHT};
}

/**
 * Tags what `draw` draws with `text` for search and copy, because Indic glyphs are
 * reordered and merged. Poppler places a tag by the transform and font size in which
 * it ends, and pdfkit discards both after each text, so they are set around the tag.
 */
function markActualText(
  {canvas}: Pdf,
  text: string,
  size: number,
  draw: () => void,
): void {
  const flipVertically = () =>
    canvas.save().transform(1, 0, 0, -1, 0, canvas.page.height);
  flipVertically().markContent('Span', {actual: text});
  flipVertically();
  draw();
  canvas.restore();
  const [anyFontId] = Object.keys(canvas.page.fonts);
  canvas.addContent(`/${anyFontId} ${size} Tf`).endMarkedContent().restore();
}

/** The height that `drawText` would use. */
export function measureTextHeight(
  pdf: Pdf,
  text: string,
  style: TextStyle,
): number {
  return layOutText(pdf, text, style).height;
}

/** Draws `text` of any script in `box`, and returns the y below it. It never adds a page. */
export function drawText(pdf: Pdf, text: string, box: TextBox): number {
  const {align = 'left', color = PDF_COLORS.ink} = box;
  const {lines, size, height} = layOutText(pdf, text, box);
  pdf.canvas.fillColor(color);
  lines.forEach((line, lineIndex) => {
    const {runs, width} = measureLine(pdf, line, size, box.weight);
    const y = box.y + size * (lineIndex * LINE_HEIGHT + BASELINE_OFFSET);
    let x = box.x + (box.width - width) * ALIGNMENT_FACTORS[align];
    for (const run of runs) {
      const drawRun = () =>
        pdf.canvas
          .font(run.font, size)
          .text(run.text, x, y, {lineBreak: false, baseline: 'alphabetic'});
      if (run.script === 'Latin') drawRun();
      else markActualText(pdf, run.text, size, drawRun);
      x += run.width;
    }
  });
  return box.y + height;
}
