import {buffer} from 'node:stream/consumers';

import type {DocumentFile} from '@contract';

import {type FontProvider, loadFontProvider} from './fonts';

/** A document that is being drawn. Coordinates are points from the top left. */
export interface Pdf {
  canvas: PDFKit.PDFDocument;
  getFont: FontProvider;
  toAscii(text: string): string;
}

export interface PdfOptions {
  fontDirectory: string;
  /** The file name, without an extension. */
  fileName: string;
  title: string;
  size: 'A4' | 'A5';
  layout?: 'portrait' | 'landscape';
}

/**
 * Creates a document with one page, calls `draw` and returns the file. Pages are
 * buffered, so `draw` may use `switchToPage`. The libraries load on first use,
 * which keeps them out of every other function's cold start.
 */
export async function renderPdf(
  {fontDirectory, fileName, title, size, layout = 'portrait'}: PdfOptions,
  draw: (pdf: Pdf) => void | Promise<void>,
): Promise<DocumentFile> {
  const [{default: PdfDocument}, {default: toAscii}, getFont] =
    await Promise.all([
      import('pdfkit'),
      import('any-ascii'),
      loadFontProvider(fontDirectory),
    ]);
  const canvas = new PdfDocument({
    size,
    layout,
    margin: 0,
    bufferPages: true,
    info: {Title: title, Creator: 'Khidki'},
  });
  await draw({canvas, getFont, toAscii});
  canvas.end();
  return {
    name: `${fileName}.pdf`,
    mime_type: 'application/pdf',
    base64: (await buffer(canvas)).toString('base64'),
  };
}
