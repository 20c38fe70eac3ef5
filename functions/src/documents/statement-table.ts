import {drawRule, getContentWidth} from './brand';
import type {Pdf} from './pdf';
import {drawText, type TextStyle} from './text';
import {PAGE_MARGIN, PDF_COLORS} from './theme';

/** Widths are points, and sum to the content width of A4. */
const COLUMNS = [
  {key: 'date', width: 96, align: 'left'},
  {key: 'reference', width: 94, align: 'left'},
  {key: 'service', width: 78, align: 'left'},
  {key: 'customer', width: 50, align: 'left'},
  {key: 'status', width: 47, align: 'left'},
  {key: 'amount', width: 60, align: 'right'},
  {key: 'charge', width: 44, align: 'right'},
  {key: 'commission', width: 54, align: 'right'},
] as const;

const ROW_HEIGHT = 17;
const CELL_PADDING = 3;
const CELL_STYLE = {size: 7.5, minSize: 5.5, maxLines: 1};

/** The space that rows leave for the page footer. */
const FOOTER_HEIGHT = 8;

type Cells = Partial<Record<(typeof COLUMNS)[number]['key'], string>>;

export interface TableRow extends Pick<TextStyle, 'weight' | 'color'> {
  cells: Cells;
  background?: string;
}

function drawTableRow(pdf: Pdf, row: TableRow, y: number): number {
  const {cells, background, ...textStyle} = row;
  if (background) {
    pdf.canvas
      .rect(PAGE_MARGIN, y, getContentWidth(pdf), ROW_HEIGHT)
      .fill(background);
  }
  let x = PAGE_MARGIN;
  for (const {key, width, align} of COLUMNS) {
    drawText(pdf, cells[key] ?? '', {
      ...CELL_STYLE,
      ...textStyle,
      x: x + CELL_PADDING,
      y: y + CELL_PADDING,
      width: width - 2 * CELL_PADDING,
      align,
    });
    x += width;
  }
  drawRule(pdf, y + ROW_HEIGHT);
  return y + ROW_HEIGHT;
}

/** Draws `rows` from `top`, adding pages as needed. Every page starts with `headings`. */
export function drawStatementTable(
  pdf: Pdf,
  headings: Cells,
  rows: readonly TableRow[],
  top: number,
): void {
  const headingRow: TableRow = {
    cells: headings,
    weight: 'semibold',
    background: PDF_COLORS.subtle,
  };
  const maxY = pdf.canvas.page.height - PAGE_MARGIN - FOOTER_HEIGHT;
  let y = drawTableRow(pdf, headingRow, top);
  for (const row of rows) {
    if (y + ROW_HEIGHT > maxY) {
      pdf.canvas.addPage();
      y = drawTableRow(pdf, headingRow, PAGE_MARGIN);
    }
    y = drawTableRow(pdf, row, y);
  }
}
