import {z} from 'zod';

import {type CallTable, declareResult} from '../call-definition';
import type {DocumentFile} from '../documents';
import {pinSchema} from '../input/identifiers';
import {paiseSchema} from '../input/rupees';
import {LANGUAGES} from '../locales';

export const EARNINGS_GROUPS = ['retailer', 'service'] as const;
export type EarningsGroup = (typeof EARNINGS_GROUPS)[number];

/** An IST month (`YYYY-MM`) or day (`YYYY-MM-DD`). */
const periodSchema = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])(-(0[1-9]|[12]\d|3[01]))?$/, {error: 'format'});

export const earningsCalls = {
  getEarningsCsv: {
    access: 'distributor',
    hourlyLimit: 60,
    input: z.object({
      period: periodSchema,
      group_by: z.enum(EARNINGS_GROUPS),
      language: z.enum(LANGUAGES),
    }),
    result: declareResult<DocumentFile>(),
  },
  /** Pays the caller's negative earnings from their wallet, if they are at most `amount_paise`. A repeat finds nothing to pay. */
  repayEarnings: {
    access: 'distributor',
    requiresPin: true,
    input: z.object({pin: pinSchema, amount_paise: paiseSchema}),
    result: declareResult(),
  },
} satisfies CallTable;

export const EARNINGS_REFUSALS = ['earnings_changed'] as const;
