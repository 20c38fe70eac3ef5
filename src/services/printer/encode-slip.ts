import './install-structured-clone';

import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';

import type {ReceiptDescription, ReceiptRow} from '@contract';

import {toPrintableText} from './printable-text';

/** Characters per line on 58 mm paper. */
const COLUMN_COUNT = 32;
const RULE = '-'.repeat(COLUMN_COUNT);
/** These printers have no cutter; the feed moves the last line past the tear bar. */
const FEED_LINE_COUNT = 3;

/** The encoder wraps `text` at word boundaries. */
function appendText(
  encoder: ReceiptPrinterEncoder,
  text: string | null | undefined,
): void {
  const printableText = toPrintableText(text ?? '');
  if (printableText) encoder.line(printableText);
}

/** Label at the left and value at the right, on separate lines if one line cannot hold both. */
function appendRow(encoder: ReceiptPrinterEncoder, row: ReceiptRow): void {
  const label = toPrintableText(row.label);
  const value = toPrintableText(row.value) || '-';
  if (label.length + value.length < COLUMN_COUNT) {
    encoder.line(label + value.padStart(COLUMN_COUNT - label.length));
  } else {
    encoder.line(label).align('right').line(value).align('left');
  }
}

/** Renders `receipt` as ESC/POS commands for a 58 mm printer. */
export function encodeSlip(receipt: ReceiptDescription): Uint8Array {
  const encoder = new ReceiptPrinterEncoder({
    language: 'esc-pos',
    columns: COLUMN_COUNT,
    newline: '\n',
  });

  // The encoder aligns by padding the start of the line, and the reset command
  // discards whatever precedes it, so the reset has a line of its own.
  encoder.initialize().newline();

  encoder.align('center').bold(true);
  appendText(encoder, receipt.shopName);
  encoder.bold(false);
  appendText(encoder, receipt.title);
  encoder.bold(true).height(2);
  appendText(encoder, receipt.amount);
  appendText(encoder, receipt.status?.label.toUpperCase());
  encoder.bold(false).height(1).align('left');

  for (const rows of receipt.sections) {
    encoder.line(RULE);
    for (const row of rows) appendRow(encoder, row);
  }
  encoder.line(RULE);
  for (const note of receipt.notes) appendText(encoder, note);

  encoder.align('center');
  appendText(encoder, receipt.footer);
  return encoder.align('left').newline(FEED_LINE_COUNT).encode();
}
