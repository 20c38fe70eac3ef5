import type {CommissionSlab, Service, SlabInput} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {Refusal} from '@server/core/refusal';
import {runLookup} from '@server/partners/lookup';

/** The operators for which `service` can have slabs of their own. There are none without a recharge partner. */
export async function listSlabOperators(
  {partners: {recharge}}: ServerDependencies,
  {service}: {service: Service},
) {
  const catalogue =
    recharge &&
    (await runLookup('recharge.getCatalogue', () => recharge.getCatalogue()));
  return {
    operators: (catalogue?.operators ?? [])
      .filter(operator => operator.service === service)
      .map(({id, name}) => ({id, name})),
  };
}

/** The operator fields to store for `slab`. It refuses an `operator_id` that the partner does not list. */
export async function resolveSlabOperator(
  dependencies: ServerDependencies,
  slab: SlabInput,
): Promise<Pick<CommissionSlab, 'operator_id' | 'operator_name'>> {
  if (!slab.operator_id) return {};
  const {operators} = await listSlabOperators(dependencies, slab);
  const operator = operators.find(({id}) => id === slab.operator_id);
  if (!operator)
    throw new Refusal('invalid_input', {
      field: 'slab.operator_id',
      code: 'not_in_list',
    });
  return {operator_id: operator.id, operator_name: operator.name};
}
