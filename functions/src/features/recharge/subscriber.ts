import {z} from 'zod';

import {
  createFieldSchema,
  mobileSchema,
  type RechargeCatalogue,
  type RechargeSubscriber,
  type TransactionPayload,
} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {parseInput} from '@server/core/parse-input';
import {Refusal} from '@server/core/refusal';
import {defineCachedLookup, requirePartner} from '@server/partners/lookup';
import type {
  PartnerSubscriber,
  RechargePartner,
} from '@server/partners/recharge.partner';

const lookUpCatalogue = defineCachedLookup(
  'recharge.getCatalogue',
  (partner: RechargePartner) => partner.getCatalogue(),
);

export async function getRechargeCatalogue({
  partners,
  clock,
}: ServerDependencies): Promise<RechargeCatalogue> {
  return lookUpCatalogue(requirePartner(partners.recharge), clock);
}

function getListedItem<Item extends {id: string}>(
  items: Item[],
  input: RechargeSubscriber,
  field: 'operator_id' | 'circle_id',
): Item {
  const item = items.find(({id}) => id === input[field]);
  if (!item) throw new Refusal('invalid_input', {field, code: 'not_in_list'});
  return item;
}

/** Validates `input` against the partner's catalogue. `payload` has the names for the receipt. */
export async function resolveSubscriber(
  dependencies: ServerDependencies,
  input: RechargeSubscriber,
): Promise<{subscriber: PartnerSubscriber; payload: TransactionPayload}> {
  const {operators, circles} = await getRechargeCatalogue(dependencies);
  const operator = getListedItem(
    operators.filter(({service}) => service === input.service),
    input,
    'operator_id',
  );
  const circle =
    input.service === 'dth' ? null : getListedItem(circles, input, 'circle_id');
  const numberSchema =
    operator.service === 'dth'
      ? createFieldSchema(operator.subscriber_id_rule)
      : mobileSchema;
  const {number} = parseInput(z.object({number: numberSchema}), input);
  return {
    subscriber: {
      service: input.service,
      number,
      operatorId: operator.id,
      circleId: circle?.id ?? null,
    },
    payload: {operator_name: operator.name, circle_name: circle?.name},
  };
}
