import {z} from 'zod';

import {type CallTable, declareResult} from '../call-definition';
import type {DocumentFile} from '../documents';
import {
  clientRefSchema,
  documentIdSchema,
  mobileSchema,
} from '../input/identifiers';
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
  /** Sends that receipt to a customer by SMS. A retry with the same `client_ref` sends once. */
  sendReceiptSms: {
    access: 'user',
    hourlyLimit: 150,
    input: receiptInput.extend({
      ...receiptSmsFormSchema.shape,
      client_ref: clientRefSchema.optional(),
    }),
    result: declareResult(),
  },
} satisfies CallTable;
