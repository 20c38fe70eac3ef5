import type {Pdf} from './pdf';
import {drawText} from './text';
import {PAGE_MARGIN, PDF_COLORS} from './theme';

/** The geometry of `assets/brand/icon.svg`. */
const LOGO_VIEW_BOX = 48;
const LOGO_PATH = 'M14 34V21a10 10 0 0 1 20 0v13M24 11v13M14 24h20M10 35h28';

const HEADER_LOGO_SIZE = 30;
const HEADER_BRAND_WIDTH = 110;

/** The page's width between its margins. */
export function getContentWidth({canvas}: Pdf): number {
  return canvas.page.width - 2 * PAGE_MARGIN;
}

export function drawLogo({canvas}: Pdf, x: number, y: number, size: number) {
  canvas
    .save()
    .translate(x, y)
    .scale(size / LOGO_VIEW_BOX);
  canvas
    .roundedRect(0, 0, LOGO_VIEW_BOX, LOGO_VIEW_BOX, 12)
    .fill(PDF_COLORS.primary);
  canvas.lineWidth(3).lineCap('round').lineJoin('round');
  canvas.path(LOGO_PATH).stroke(PDF_COLORS.white).restore();
}

/** Draws a hairline between the margins. */
export function drawRule(pdf: Pdf, y: number): void {
  pdf.canvas
    .rect(PAGE_MARGIN, y, getContentWidth(pdf), 0.75)
    .fill(PDF_COLORS.border);
}

/** Draws the logo, the wordmark and `title` at the top of the page. Returns the y at which content starts. */
export function drawHeader(pdf: Pdf, title: string): number {
  drawLogo(pdf, PAGE_MARGIN, PAGE_MARGIN, HEADER_LOGO_SIZE);
  drawText(pdf, 'Khidki', {
    x: PAGE_MARGIN + HEADER_LOGO_SIZE + 8,
    y: PAGE_MARGIN + 3,
    width: HEADER_BRAND_WIDTH,
    size: 17,
    weight: 'bold',
  });
  drawText(pdf, title, {
    x: PAGE_MARGIN + HEADER_BRAND_WIDTH,
    y: PAGE_MARGIN + 7,
    width: getContentWidth(pdf) - HEADER_BRAND_WIDTH,
    size: 12,
    minSize: 8,
    weight: 'semibold',
    color: PDF_COLORS.label,
    align: 'right',
    maxLines: 1,
  });
  const ruleY = PAGE_MARGIN + HEADER_LOGO_SIZE + 14;
  drawRule(pdf, ruleY);
  return ruleY + 16;
}
