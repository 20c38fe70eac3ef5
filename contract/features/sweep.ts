import {z} from 'zod';

import {type CallTable, declareResult} from '../call-definition';
import {pinSchema} from '../input/identifiers';
import {paiseSchema} from '../input/rupees';
import type {RefusalReason, RefusalValues} from '../refusals';

/** IST hours of the day. */
export const SWEEP_HOURS = [18, 19, 20, 21, 22, 23] as const;

export const sweepRuleSchema = z.object({
  hour: z.literal(SWEEP_HOURS, {error: 'format'}),
  keep_paise: z.union([z.literal(0), paiseSchema], {error: 'amount_too_large'}),
});
export type SweepRule = z.output<typeof sweepRuleSchema>;

/** `sweeps/{uid}`: each day at `hour`, what the wallet can spend above `keep_paise` is paid out. Absent while the sweep is off. */
export interface Sweep extends SweepRule {
  user_id: string;
  next_check_at: number;
}

/** One day's run of a sweep: the payout that it made, or why it made none. */
export interface SweepRun {
  due_at: number;
  payout_id: string | null;
  /** `missed`: the schedule did not run before that day ended. */
  skip_reason: 'nothing_to_move' | 'missed' | RefusalReason | null;
  /** The values of the refusal in `skip_reason`, which its wording needs. */
  skip_values?: RefusalValues;
}

export const sweepCalls = {
  /** A `null` rule turns the caller's sweep off. */
  setSweep: {
    access: 'user',
    requiresPin: true,
    hourlyLimit: 30,
    input: z.object({pin: pinSchema, rule: sweepRuleSchema.nullable()}),
    result: declareResult(),
  },
} satisfies CallTable;
