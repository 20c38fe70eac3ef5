import {
  type BillAccount,
  type Biller,
  createBillAccountSchema,
  getBillCustomerNumber,
  normalizeCode,
} from '@contract';
import type {CallContext, Handler} from '@server/access/handlers';
import {computeKeyedHash} from '@server/core/crypto';
import {parseInput} from '@server/core/parse-input';
import {Refusal} from '@server/core/refusal';
import type {BillRequest} from '@server/partners/bills.partner';
import {requirePartner, runLookup} from '@server/partners/lookup';
import {toPartnerAgent} from '@server/partners/money.partner';

export interface ResolvedAccount {
  biller: Biller;
  /** The input, normalised. */
  details: BillAccount;
  request: BillRequest;
  customerNumber: string;
  /** Identifies the biller and the exact field values. */
  digest: string;
  /** Identifies the account, however its fields were typed. */
  accountId: string;
}

/**
 * The required `values`, without case, spaces, dashes or leading zeros. A biller with
 * no required field falls back to the optional values, and then to `customerMobile`.
 */
function listIdentifyingValues(
  {fields}: Biller,
  values: string[],
  customerMobile: string,
): string[] {
  const required = values.filter((_, index) => !fields[index]?.is_optional);
  const identifying = required.length > 0 ? required : values.filter(Boolean);
  if (identifying.length === 0) return [customerMobile];
  return identifying.map(value => normalizeCode(value).replace(/^0+/, ''));
}

export const getBiller: Handler<'getBiller'> = async (
  {partners},
  {biller_id},
) => {
  const partner = requirePartner(partners.bills);
  const biller = await runLookup('bills.getBiller', () =>
    partner.getBiller(biller_id),
  );
  if (!biller) throw new Refusal('biller_unavailable');
  return biller;
};

/** Validates `input` against its biller's own fields. */
export async function resolveAccount(
  context: CallContext,
  input: BillAccount,
): Promise<ResolvedAccount> {
  const biller = await getBiller(context, input);
  const account = parseInput(createBillAccountSchema(biller), input);
  const {values} = account;
  const parameters = biller.fields.flatMap(({name, parameter_name}, index) => {
    const value = values[index];
    return value ? [{name: parameter_name ?? name, value}] : [];
  });
  return {
    biller,
    details: {...account, biller_id: biller.id},
    request: {
      agent: toPartnerAgent(context.caller),
      ipAddress: context.ipAddress,
      billerId: biller.id,
      category: biller.category,
      parameters,
      customerMobile: input.customer_mobile,
      payerName: account.payer_name,
    },
    customerNumber: getBillCustomerNumber(biller, account),
    digest: computeKeyedHash(context.secrets, 'bill-account', [
      biller.id,
      values,
    ]),
    accountId: computeKeyedHash(context.secrets, 'bill-account', [
      biller.id,
      listIdentifyingValues(biller, values, input.customer_mobile),
    ]),
  };
}
