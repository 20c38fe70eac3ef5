import type {RechargePartner} from '@server/partners/recharge.partner';

import {COMMON_OUTCOMES, generateDigits, type StandInContext} from './network';
import {SAMPLE_CATALOGUE, SAMPLE_PLANS} from './recharge-catalogue';
import {definePartnerSwitch} from './switches';

const OPERATOR_BY_FIRST_DIGIT: Record<string, string> = {
  6: 'bsnl',
  7: 'vi',
  8: 'jio',
  9: 'airtel',
};

const readNextOutcome = definePartnerSwitch('next_recharge_outcome', [
  ...COMMON_OUTCOMES,
  'number_invalid',
  'amount_rejected',
  'provider_down',
]);
const readDetectionMode = definePartnerSwitch('operator_detection', [
  'prepaid',
  'postpaid',
  'unknown',
  'unreachable',
]);
const readPlansMode = definePartnerSwitch('recharge_plans', [
  'listed',
  'empty',
  'unreachable',
]);

export function createStandInRecharge({
  db,
  network,
}: StandInContext): RechargePartner {
  return {
    getCatalogue: async () => SAMPLE_CATALOGUE,
    id: 'sample-recharge',
    queryStatus: query => network.queryStatus(query),

    async detectOperator({agent, number}) {
      const mode = await readDetectionMode(db, agent.id);
      if (mode === 'unreachable') throw new Error('Stand-in detection timeout');
      const operatorId = OPERATOR_BY_FIRST_DIGIT[number.charAt(0)];
      if (mode === 'unknown' || !operatorId) return null;
      return {
        operator_id: operatorId,
        circle_id: 'maharashtra',
        is_postpaid: mode === 'postpaid',
      };
    },

    async listPlans({agent, service}) {
      const mode = await readPlansMode(db, agent.id);
      if (mode === 'unreachable') throw new Error('Stand-in plan list timeout');
      return mode === 'empty' ? [] : SAMPLE_PLANS[service];
    },

    async submit(request) {
      const scripted = await readNextOutcome(db, request.agent.id);
      return network.submit(request, scripted, {
        operator_reference: `SAMPLE${generateDigits(9)}`,
      });
    },
  };
}
