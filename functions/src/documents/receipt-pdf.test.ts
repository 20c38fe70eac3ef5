import {PNG} from 'pngjs';

import {describeReceipt, PAYLOAD_FIELDS} from '@contract';
import {readPdfPages} from '@test/support/pdf-text';

import {renderReceiptPdf} from './receipt-pdf';

const MARK = {
  png_base64: PNG.sync.write(new PNG({width: 2, height: 1})).toString('base64'),
};
const BILL_IN_REVIEW = {
  service: 'bill',
  status: 'success',
  in_review: true,
  amount_paise: 100_000,
  charge_paise: 590,
  customer_ref: '4321',
  reference: 'KSAMPLE0001',
  created_at: 0,
  payload: {
    ...Object.fromEntries(PAYLOAD_FIELDS.map(field => [field, 'Sample'])),
    biller_name: 'Sample State Electricity Distribution Company Limited',
  },
};

async function renderPages(language) {
  const source = {
    transaction: BILL_IN_REVIEW,
    shopName: 'Sample Store',
    billMarks: {brand: MARK},
  };
  return readPdfPages(
    await renderReceiptPdf(describeReceipt(source, language), {
      fontDirectory: 'assets/fonts',
      fileName: 'receipt',
    }),
  );
}

test('the review note follows the status', async () => {
  const [firstPage] = await renderPages('en');
  expect(firstPage).toContain('Successful This result is being checked');
});

test('a Tamil bill with every row, a note and a mark fits on one page', async () => {
  expect(await renderPages('ta')).toHaveLength(1);
});
