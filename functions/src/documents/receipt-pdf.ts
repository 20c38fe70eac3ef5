import type {
  DisplayStatus,
  DocumentFile,
  ReceiptDescription,
  ReceiptRow,
} from '@contract';

import {drawHeader, drawRule, getContentWidth} from './brand';
import {type Pdf, type PdfOptions, renderPdf} from './pdf';
import {drawText, measureTextHeight, type TextStyle} from './text';
import {PAGE_MARGIN, PDF_COLORS} from './theme';

const AMOUNT_TAG = {width: 112, height: 36, padding: 8};
const LABEL_WIDTH = 148;
const MARK_HEIGHT = 40;
const ROW_GAP = 6;
const SECTION_GAP = 12;

const STATUS_COLORS: Record<DisplayStatus, string> = {
  pending: PDF_COLORS.pending,
  success: PDF_COLORS.success,
  failed: PDF_COLORS.danger,
  reversed: PDF_COLORS.label,
};

/** Returns `y`, or the top of a new page if `height` does not fit below `y`. */
function reserveHeight({canvas}: Pdf, y: number, height: number): number {
  if (y + height <= canvas.page.height - PAGE_MARGIN) return y;
  canvas.addPage();
  return PAGE_MARGIN;
}

function drawAmountAndStatus(
  pdf: Pdf,
  {amount, status}: ReceiptDescription,
  top: number,
): number {
  const {width, height, padding} = AMOUNT_TAG;
  const x = PAGE_MARGIN + getContentWidth(pdf) - width;
  let y = top;
  if (amount) {
    pdf.canvas.roundedRect(x, y, width, height, 9).fill(PDF_COLORS.ink);
    drawText(pdf, amount, {
      x: x + padding,
      y: y + 7,
      width: width - 2 * padding,
      size: 16,
      minSize: 10,
      maxLines: 1,
      weight: 'bold',
      color: PDF_COLORS.white,
      align: 'center',
    });
    y += height + ROW_GAP;
  }
  if (!status) return y;
  return drawText(pdf, status.label, {
    x,
    y,
    width,
    size: 11,
    weight: 'semibold',
    color: STATUS_COLORS[status.value],
    align: amount ? 'center' : 'right',
  });
}

function drawSummary(pdf: Pdf, receipt: ReceiptDescription, y: number): number {
  const width = getContentWidth(pdf) - AMOUNT_TAG.width - SECTION_GAP;
  let shopBottom = drawText(pdf, receipt.shopName, {
    x: PAGE_MARGIN,
    y,
    width,
    size: 14,
    weight: 'semibold',
  });
  if (receipt.mark) {
    const image = Buffer.from(receipt.mark.png_base64, 'base64');
    pdf.canvas.image(image, PAGE_MARGIN, shopBottom + ROW_GAP, {
      fit: [width, MARK_HEIGHT],
    });
    shopBottom += ROW_GAP + MARK_HEIGHT;
  }
  return Math.max(shopBottom, drawAmountAndStatus(pdf, receipt, y)) + ROW_GAP;
}

function drawSeparator(pdf: Pdf, y: number): number {
  drawRule(pdf, y + ROW_GAP);
  return y + ROW_GAP + SECTION_GAP;
}

function drawRow(pdf: Pdf, {label, value}: ReceiptRow, top: number): number {
  const valueStyle: TextStyle = {
    width: getContentWidth(pdf) - LABEL_WIDTH,
    size: 10.5,
    weight: 'semibold',
    align: 'right',
  };
  const y = reserveHeight(pdf, top, measureTextHeight(pdf, value, valueStyle));
  const labelBottom = drawText(pdf, label, {
    x: PAGE_MARGIN,
    y,
    width: LABEL_WIDTH,
    size: valueStyle.size,
    color: PDF_COLORS.muted,
  });
  const valueBottom = drawText(pdf, value, {
    ...valueStyle,
    x: PAGE_MARGIN + LABEL_WIDTH,
    y,
  });
  return Math.max(labelBottom, valueBottom) + ROW_GAP;
}

function drawParagraph(
  pdf: Pdf,
  text: string,
  top: number,
  appearance: Pick<TextStyle, 'align' | 'weight'>,
): number {
  const style = {
    ...appearance,
    width: getContentWidth(pdf),
    size: 9.5,
    color: PDF_COLORS.label,
  };
  const y = reserveHeight(pdf, top, measureTextHeight(pdf, text, style));
  return drawText(pdf, text, {...style, x: PAGE_MARGIN, y}) + ROW_GAP;
}

/** Renders `receipt` on A5 paper. Its mark and notes precede the rows, which can continue on a second page. */
export function renderReceiptPdf(
  receipt: ReceiptDescription,
  options: Pick<PdfOptions, 'fontDirectory' | 'fileName'>,
): Promise<DocumentFile> {
  return renderPdf({...options, title: receipt.title, size: 'A5'}, pdf => {
    let y = drawSummary(pdf, receipt, drawHeader(pdf, receipt.title));
    for (const note of receipt.notes)
      y = drawParagraph(pdf, note, y, {weight: 'semibold'});
    for (const rows of receipt.sections) {
      y = drawSeparator(pdf, y);
      for (const row of rows) y = drawRow(pdf, row, y);
    }
    drawParagraph(pdf, receipt.footer, drawSeparator(pdf, y), {
      align: 'center',
    });
  });
}
