import {z} from 'zod';

import {type CallTable, declareResult} from '../call-definition';
import type {DocumentFile} from '../documents';
import {LANGUAGES} from '../locales';

export * from './certificate-text';

/** `certificates/{uid}`. It is shown with the agent's `kyc_approval`. */
export interface Certificate {
  user_id: string;
  number: string;
  issued_at: number;
}

/** Both calls issue the caller's certificate if there is none yet. */
export const certificateCalls = {
  getCertificate: {
    access: 'agent',
    input: z.object({}),
    result: declareResult<Certificate>(),
  },
  getCertificatePdf: {
    access: 'agent',
    hourlyLimit: 60,
    input: z.object({language: z.enum(LANGUAGES)}),
    result: declareResult<DocumentFile>(),
  },
} satisfies CallTable;
