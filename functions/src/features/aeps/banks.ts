import type {AepsBank} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {Refusal} from '@server/core/refusal';
import type {AepsPartner} from '@server/partners/aeps.partner';
import {defineCachedLookup, requirePartner} from '@server/partners/lookup';

const lookUpBanks = defineCachedLookup(
  'aeps.listBanks',
  (partner: AepsPartner) => partner.listBanks(),
);

export function listAepsBanks({
  partners,
  clock,
}: ServerDependencies): Promise<AepsBank[]> {
  return lookUpBanks(requirePartner(partners.banking?.aeps), clock);
}

/** The partner's bank with `bankId`, or a refusal on field `bank_id`. */
export async function getAepsBank(
  dependencies: ServerDependencies,
  bankId: string,
): Promise<AepsBank> {
  const bank = (await listAepsBanks(dependencies)).find(
    ({id}) => id === bankId,
  );
  if (!bank)
    throw new Refusal('invalid_input', {field: 'bank_id', code: 'not_in_list'});
  return bank;
}
