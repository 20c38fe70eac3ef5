import type {CertificateDescription, DocumentFile, ReceiptRow} from '@contract';

import {drawLogo} from './brand';
import {type Pdf, renderPdf} from './pdf';
import {drawText, measureTextHeight, type TextStyle} from './text';
import {PDF_COLORS} from './theme';

/** Positions in points, on A4 landscape (842 by 595). */
const FRAME_INSET = 24;
const TEXT_INSET = 96;
const LOGO = {top: 58, size: 46};
const BODY = {top: 198, bottom: 418, gap: 8};
const SEAL = {centerY: 468, radius: 34, lobeCount: 20};
const DETAIL_WIDTH = 200;
const DISCLAIMER_TOP = 528;

const MAX_ONE_LINE_NAME_LENGTH = 40;

type LineStyle = Omit<TextStyle, 'width' | 'align'>;

function centerOnPage({canvas}: Pdf, style: LineStyle) {
  const width = canvas.page.width - 2 * TEXT_INSET;
  return {...style, x: TEXT_INSET, width, align: 'center'} as const;
}

function drawCentered(pdf: Pdf, text: string, y: number, style: LineStyle) {
  return drawText(pdf, text, {...centerOnPage(pdf, style), y});
}

function drawFrame({canvas}: Pdf): void {
  const {width, height} = canvas.page;
  const strokeBorder = (inset: number, lineWidth: number, color: string) =>
    canvas
      .lineWidth(lineWidth)
      .rect(inset, inset, width - 2 * inset, height - 2 * inset)
      .stroke(color);
  strokeBorder(FRAME_INSET, 7, PDF_COLORS.deep);
  strokeBorder(FRAME_INSET + 10, 1, PDF_COLORS.primary);
}

function drawSeal({canvas}: Pdf): void {
  const {centerY, radius, lobeCount} = SEAL;
  canvas.save().translate(canvas.page.width / 2, centerY);
  canvas.circle(0, 0, radius).fill(PDF_COLORS.deep);
  for (let index = 0; index < lobeCount; index++) {
    const angle = (2 * Math.PI * index) / lobeCount;
    canvas
      .circle(radius * Math.cos(angle), radius * Math.sin(angle), 6)
      .fill(PDF_COLORS.deep);
  }
  canvas
    .lineWidth(1)
    .circle(0, 0, radius - 6)
    .stroke(PDF_COLORS.white);
  canvas.lineWidth(5).lineCap('round').lineJoin('round');
  canvas.path('M-12 1l8 8l16 -18').stroke(PDF_COLORS.white).restore();
}

function getNameStyle(name: string): LineStyle {
  const fit =
    name.length > MAX_ONE_LINE_NAME_LENGTH
      ? {size: 24, maxLines: 2}
      : {size: 38, maxLines: 1};
  return {...fit, minSize: 12, weight: 'bold'};
}

/** Draws the sentence, centred vertically because long names take more lines. */
function drawBody(pdf: Pdf, certificate: CertificateDescription): void {
  const {approvedOn} = certificate;
  const paragraphs: [string, LineStyle][] = [
    [certificate.preamble, {size: 15, color: PDF_COLORS.muted}],
    [certificate.agentName, getNameStyle(certificate.agentName)],
    [
      certificate.shop,
      {
        size: 18,
        minSize: 11,
        maxLines: 3,
        weight: 'semibold',
        color: PDF_COLORS.label,
      },
    ],
    [certificate.statement, {size: 15, color: PDF_COLORS.label}],
    [
      `${approvedOn.label} ${approvedOn.value}`,
      {size: 11, color: PDF_COLORS.muted},
    ],
  ];
  const height = paragraphs.reduce(
    (total, [text, style]) =>
      total + measureTextHeight(pdf, text, centerOnPage(pdf, style)) + BODY.gap,
    0,
  );
  let y = (BODY.top + BODY.bottom - height) / 2;
  for (const [text, style] of paragraphs)
    y = drawCentered(pdf, text, y, style) + BODY.gap;
}

function drawDetail(pdf: Pdf, {label, value}: ReceiptRow, x: number): void {
  const y = SEAL.centerY;
  const column = {x, width: DETAIL_WIDTH, align: 'center'} as const;
  drawText(pdf, value, {...column, y: y - 26, size: 16, weight: 'semibold'});
  pdf.canvas.rect(x, y, DETAIL_WIDTH, 0.75).fill(PDF_COLORS.muted);
  drawText(pdf, label, {
    ...column,
    y: y + 5,
    size: 11,
    color: PDF_COLORS.muted,
  });
}

/** Renders `certificate` on one A4 landscape page. */
export function renderCertificatePdf(
  certificate: CertificateDescription,
  fontDirectory: string,
): Promise<DocumentFile> {
  const {title, number, issuedOn, disclaimer} = certificate;
  const fileName = `certificate-${number.value}`;
  return renderPdf(
    {fontDirectory, fileName, title, size: 'A4', layout: 'landscape'},
    pdf => {
      const pageWidth = pdf.canvas.page.width;
      drawFrame(pdf);
      drawLogo(pdf, (pageWidth - LOGO.size) / 2, LOGO.top, LOGO.size);
      const brandBottom = drawCentered(
        pdf,
        'Khidki',
        LOGO.top + LOGO.size + 4,
        {size: 18, weight: 'bold'},
      );
      drawCentered(pdf, title, brandBottom + 16, {
        size: 34,
        minSize: 20,
        maxLines: 1,
        weight: 'bold',
        color: PDF_COLORS.deep,
      });
      drawBody(pdf, certificate);
      drawDetail(pdf, number, TEXT_INSET);
      drawSeal(pdf);
      drawDetail(pdf, issuedOn, pageWidth - TEXT_INSET - DETAIL_WIDTH);
      drawCentered(pdf, disclaimer, DISCLAIMER_TOP, {
        size: 9.5,
        color: PDF_COLORS.muted,
      });
    },
  );
}
