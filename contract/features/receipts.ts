import {z} from 'zod';

import {type CallTable, declareResult} from '../call-definition';
import type {DocumentFile} from '../documents';
import {documentIdSchema, mobileSchema} from '../input/identifiers';
import {LANGUAGES} from '../locales';

const receiptInput = z.object({
  transaction_id: documentIdSchema,
  language: z.enum(LANGUAGES),
});

export const receiptSmsFormSchema = z.object({mobile: mobileSchema});

export const receiptsCalls = {
  /** The receipt of one of the caller's own transactions. */
  getReceiptPdf: {
    access: 'user',
    hourlyLimit: 300,
    input: receiptInput,
    result: declareResult<DocumentFile>(),
  },
  /** Sends that receipt to a customer by SMS. */
  sendReceiptSms: {
    access: 'user',
    hourlyLimit: 150,
    input: receiptInput.extend(receiptSmsFormSchema.shape),
    result: declareResult(),
  },
} satisfies CallTable;
