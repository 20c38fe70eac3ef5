import {readPdfText} from '@test/support/pdf-text';

import {renderPdf} from './pdf';
import {drawText} from './text';

const PDF_OPTIONS = {
  fontDirectory: 'assets/fonts',
  fileName: 'a',
  title: 'A',
  size: 'A4',
};

async function drawAndRead(text, style = {}) {
  const file = await renderPdf(PDF_OPTIONS, pdf => {
    drawText(pdf, text, {x: 20, y: 20, width: 500, size: 12, ...style});
  });
  return readPdfText(file);
}

test('draws Latin and several Indic scripts in one line', async () => {
  const text = '₹1,070 भारत सेवा முருகன் দাস';
  expect(await drawAndRead(text)).toBe(text);
});

test('tags reordered glyphs with their original text', async () => {
  let markContent;
  await renderPdf(PDF_OPTIONS, pdf => {
    markContent = jest.spyOn(pdf.canvas, 'markContent');
    drawText(pdf, 'Mr செல்வம்', {x: 20, y: 20, width: 500, size: 12});
  });
  expect(markContent.mock.calls).toEqual([['Span', {actual: 'செல்வம்'}]]);
});

test('shrinks text to fit maxLines', async () => {
  const style = {width: 100, maxLines: 1, minSize: 6};
  expect(await drawAndRead('Sample General Store', style)).toBe(
    'Sample General Store',
  );
});

test('truncates text that does not fit at minSize', async () => {
  const style = {width: 60, maxLines: 1, minSize: 11};
  expect(await drawAndRead('Sample General Store', style)).toMatch(
    /^Sample.?.?…$/,
  );
});
