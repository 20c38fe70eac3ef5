import {z} from 'zod';

import {type CallTable, declareResult} from '../call-definition';
import type {FieldRule} from '../input/field-rule';
import {documentIdSchema, mobileSchema} from '../input/identifiers';
import {rawTextSchema} from '../input/text';
import type {TransactionResult} from '../records/transaction';
import {createAmountSchema, getCredentialFields} from '../services/inputs';
import {RECHARGE_SERVICE} from '../services/recharge';
import {saveConsentFields, savedAccountInput} from './saved-accounts';

const RECHARGE_SERVICES = ['recharge', 'dth'] as const;
export type RechargeService = (typeof RECHARGE_SERVICES)[number];

export type RechargeOperator = {id: string; name: string} & (
  {service: 'recharge'} | {service: 'dth'; subscriber_id_rule: FieldRule}
);

export interface RechargeCircle {
  id: string;
  name: string;
}

export interface RechargeCatalogue {
  operators: RechargeOperator[];
  circles: RechargeCircle[];
}

export interface OperatorDetection {
  operator_id: string;
  circle_id: string | null;
  is_postpaid: boolean;
}

/** The text fields are the operator's own wording. */
export interface RechargePlan {
  category: string;
  amount_paise: number;
  validity: string | null;
  description: string;
}

export const rechargeAmountSchema = createAmountSchema(
  RECHARGE_SERVICE.limits,
  {range: 'recharge_amount_range', step: 'recharge_amount_whole'},
);

const subscriberInput = z.object({
  service: z.enum(RECHARGE_SERVICES),
  /** A mobile number, or an id that meets the operator's `subscriber_id_rule`. */
  number: rawTextSchema,
  operator_id: documentIdSchema,
  /** Required for `recharge`, ignored for `dth`. */
  circle_id: documentIdSchema.nullish(),
});
export type RechargeSubscriber = z.output<typeof subscriberInput>;

const savedSubscriberInput = savedAccountInput.extend({
  service: z.enum(RECHARGE_SERVICES),
});

const paymentFields = {
  ...getCredentialFields(RECHARGE_SERVICE),
  amount_paise: rechargeAmountSchema,
};

export const rechargeCalls = {
  getRechargeCatalogue: {
    access: 'agent',
    input: z.object({}),
    result: declareResult<RechargeCatalogue>(),
  },
  /** `detection` is `null` if the partner does not know the number. */
  detectOperator: {
    access: 'agent',
    hourlyLimit: 600,
    input: z.object({number: mobileSchema}),
    result: declareResult<{detection: OperatorDetection | null}>(),
  },
  listRechargePlans: {
    access: 'agent',
    hourlyLimit: 600,
    input: subscriberInput,
    result: declareResult<{plans: RechargePlan[]}>(),
  },
  recharge: {
    access: 'agent',
    requiresPin: RECHARGE_SERVICE.requiresPin,
    input: subscriberInput.extend({...paymentFields, ...saveConsentFields}),
    result: declareResult<TransactionResult>(),
  },
  listSavedAccountPlans: {
    access: 'agent',
    hourlyLimit: 600,
    input: savedSubscriberInput,
    result: declareResult<{plans: RechargePlan[]}>(),
  },
  rechargeSavedAccount: {
    access: 'agent',
    requiresPin: RECHARGE_SERVICE.requiresPin,
    input: savedSubscriberInput.extend(paymentFields),
    result: declareResult<TransactionResult>(),
  },
} satisfies CallTable;
