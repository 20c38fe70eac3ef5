import {
  type DocumentFile,
  formatDayRange,
  formatIst,
  formatMaskedNumber,
  formatRupees,
  getDisplayStatus,
  getLabels,
  type Language,
  type StatementRequest,
  type StatementSums,
  type Transaction,
} from '@contract';

import {drawHeader, getContentWidth} from './brand';
import {type Pdf, type PdfOptions, renderPdf} from './pdf';
import {sumTransactions} from './statement-sums';
import {drawStatementTable, type TableRow} from './statement-table';
import {drawText} from './text';
import {PAGE_MARGIN, PDF_COLORS} from './theme';

const TILE = {height: 46, padding: 8, gap: 8};
const SECTION_GAP = 14;
const PAGE_NUMBER_WIDTH = 48;

interface StatementContent {
  shopName: string;
  request: StatementRequest;
  transactions: readonly Transaction[];
  generatedAt: number;
}

function formatSums(sums: StatementSums) {
  return {
    amount: formatRupees(sums.amount_paise),
    charge: formatRupees(sums.charge_paise),
    commission: formatRupees(sums.commission_paise),
  };
}

/** An amount that the totals do not count is grey and in brackets. */
function buildRow(transaction: Transaction, language: Language): TableRow {
  const {services, statuses} = getLabels(language).receipt;
  const cells = {
    date: formatIst(transaction.created_at, 'dateTime', language),
    reference: transaction.reference,
    service: services[transaction.service],
    customer: formatMaskedNumber(transaction.customer_ref),
    status: statuses[getDisplayStatus(transaction.status)],
  };
  if (transaction.status === 'success')
    return {cells: {...cells, ...formatSums(sumTransactions([transaction]))}};
  return {
    cells: {...cells, amount: `[${formatRupees(transaction.amount_paise)}]`},
    color: PDF_COLORS.muted,
  };
}

function drawSubject(
  pdf: Pdf,
  {shopName, request}: StatementContent,
  top: number,
): number {
  const {language, service} = request;
  const serviceName = service
    ? getLabels(language).receipt.services[service]
    : getLabels(language).statement.allServices;
  const box = {x: PAGE_MARGIN, width: getContentWidth(pdf), maxLines: 2};
  const y = drawText(pdf, shopName, {...box, y: top, size: 14, weight: 'bold'});
  const scope = `${formatDayRange(request, language)} · ${serviceName}`;
  return drawText(pdf, scope, {...box, y, size: 10}) + SECTION_GAP;
}

function drawTotalTiles(
  pdf: Pdf,
  sums: StatementSums,
  language: Language,
  top: number,
): number {
  const labels = getLabels(language).statement;
  const {amount, charge, commission} = formatSums(sums);
  const tiles: [label: string, value: string][] = [
    [getLabels(language).receipt.statuses.success, String(sums.success_count)],
    [labels.amount, amount],
    [labels.charge, charge],
    [labels.commission, commission],
  ];
  if (sums.tax_paise > 0)
    tiles.push([labels.tax, formatRupees(sums.tax_paise)]);
  const width = (getContentWidth(pdf) + TILE.gap) / tiles.length - TILE.gap;
  tiles.forEach(([label, value], index) => {
    const x = PAGE_MARGIN + index * (width + TILE.gap);
    pdf.canvas.roundedRect(x, top, width, TILE.height, 6).fill(PDF_COLORS.tint);
    const box = {
      x: x + TILE.padding,
      width: width - 2 * TILE.padding,
      maxLines: 1,
      minSize: 6,
    };
    const y = drawText(pdf, label, {...box, y: top + TILE.padding, size: 8});
    drawText(pdf, value, {
      ...box,
      y,
      size: 14,
      weight: 'bold',
    });
  });
  return top + TILE.height + SECTION_GAP;
}

function drawPageFooters(pdf: Pdf, generatedAt: number, language: Language) {
  const labels = getLabels(language).statement;
  const time = formatIst(generatedAt, 'dateTime', language);
  const pageCount = pdf.canvas.bufferedPageRange().count;
  const box = {
    x: PAGE_MARGIN,
    y: pdf.canvas.page.height - PAGE_MARGIN,
    width: getContentWidth(pdf),
    size: 7.5,
    color: PDF_COLORS.muted,
  };
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    pdf.canvas.switchToPage(pageIndex);
    drawText(pdf, `${labels.footer} ${labels.generatedAt} ${time}`, {
      ...box,
      width: box.width - PAGE_NUMBER_WIDTH,
      maxLines: 2,
    });
    drawText(pdf, `${pageIndex + 1} / ${pageCount}`, {...box, align: 'right'});
  }
}

/** Renders a statement on A4 paper: totals, then one row per transaction. */
export function renderStatementPdf(
  content: StatementContent,
  options: Pick<PdfOptions, 'fontDirectory' | 'fileName'>,
): Promise<DocumentFile> {
  const {language} = content.request;
  const labels = getLabels(language).statement;
  const sums = sumTransactions(content.transactions);
  const rows: TableRow[] = [
    ...content.transactions.map(transaction => buildRow(transaction, language)),
    {
      cells: {date: labels.total, ...formatSums(sums)},
      weight: 'bold',
      background: PDF_COLORS.tint,
    },
  ];
  return renderPdf({...options, title: labels.title, size: 'A4'}, pdf => {
    let y = drawHeader(pdf, labels.title);
    y = drawSubject(pdf, content, y);
    y = drawTotalTiles(pdf, sums, language, y);
    drawStatementTable(pdf, labels, rows, y);
    drawPageFooters(pdf, content.generatedAt, language);
  });
}
