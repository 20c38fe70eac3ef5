import {
  formatFinancialYear,
  getTaxYear,
  getWalletTax,
  sumTaxYear,
  type TaxSums,
} from '@contract';
import {recordAudit} from '@server/access/audit';
import type {Handler} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {usersCollection} from '@server/db/collections';
import {commitAtomically} from '@server/db/commit-atomically';
import {readWallet, updateWallet} from '@server/money/journal/wallet';
import {updateTaxYear} from '@server/money/tax/tax-sums';

function toAuditDetails({commission_paise, tax_paise}: TaxSums) {
  return {prior_commission_paise: commission_paise, prior_tax_paise: tax_paise};
}

export const setPriorTax: Handler<'setPriorTax'> = (
  context,
  {user_id, year, commission_paise, tax_paise, reason},
) =>
  commitAtomically(context, async commit => {
    const user = await commit.getExisting(
      usersCollection(commit.db).doc(user_id),
    );
    if (user.role === 'admin') throw new Refusal('forbidden');
    const wallet = await readWallet(commit, user_id);
    const previousTax = getWalletTax(wallet);
    const prior = {commission_paise, tax_paise};
    const tax = updateTaxYear(previousTax, year, () => ({prior}));
    const yearCommissionPaise = sumTaxYear(
      getTaxYear(tax, year),
    ).commission_paise;
    if (tax_paise > Math.max(0, yearCommissionPaise))
      throw new Refusal('tax_exceeds_commission', {
        commission_paise: yearCommissionPaise,
      });

    updateWallet(commit, wallet, {tax});
    recordAudit(commit, {
      actor_id: context.caller.id,
      action: 'setPriorTax',
      user_id,
      reason,
      details: {
        financial_year: formatFinancialYear(year),
        ...toAuditDetails(prior),
      },
      previous: toAuditDetails(getTaxYear(previousTax, year).prior),
    });
  });
