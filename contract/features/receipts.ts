import {z} from 'zod';

import {type CallTable, declareResult} from '../call-definition';
import type {DocumentFile} from '../documents';
import {documentIdSchema} from '../input/identifiers';
import {LANGUAGES} from '../locales';

export const receiptsCalls = {
  /** The receipt of one of the caller's own transactions. */
  getReceiptPdf: {
    access: 'user',
    hourlyLimit: 300,
    input: z.object({
      transaction_id: documentIdSchema,
      language: z.enum(LANGUAGES),
    }),
    result: declareResult<DocumentFile>(),
  },
} satisfies CallTable;
