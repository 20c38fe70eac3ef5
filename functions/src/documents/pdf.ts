import path from 'node:path';
import {buffer} from 'node:stream/consumers';

import type {DocumentFile} from '@contract';

import {FONT_NAMES} from './theme';

/** A document that is being drawn. Coordinates are points from the top left. */
export interface Pdf {
  canvas: PDFKit.PDFDocument;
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
  const [{default: PdfDocument}, {default: toAscii}] = await Promise.all([
    import('pdfkit'),
    import('any-ascii'),
  ]);
  const canvas = new PdfDocument({
    size,
    layout,
    margin: 0,
    bufferPages: true,
    info: {Title: title, Creator: 'Khidki'},
  });
  for (const name of Object.values(FONT_NAMES).flatMap(Object.values)) {
    canvas.registerFont(name, path.join(fontDirectory, `${name}.ttf`));
  }
  await draw({canvas, toAscii});
  canvas.end();
  return {
    name: `${fileName}.pdf`,
    mime_type: 'application/pdf',
    base64: (await buffer(canvas)).toString('base64'),
  };
}
