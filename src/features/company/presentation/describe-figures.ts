import {
  COMPANY_ACCOUNTS,
  formatRupees,
  getIncludedGstPaise,
  getMarginPaise,
  getMarginPartPaise,
  getNetCredit,
  getNetDebit,
  getWithheldTaxPaise,
  GST_PERCENT,
  listPartnerIds,
  MARGIN_PARTS,
  type MarginPart,
  type ReceiptRow,
  type TotalsRow,
} from '@contract';
import {i18n} from '@i18n/i18n';

const {bank, gstPaid, inTransit, taxWithheld} = COMPANY_ACCOUNTS;

export function describeAmount(label: string, amountPaise: number): ReceiptRow {
  return {label, value: formatRupees(amountPaise)};
}

/** Each of `parts` with its sign, and the margin. */
export function describeMargin(
  rows: TotalsRow[],
  parts: readonly MarginPart[] = MARGIN_PARTS,
): ReceiptRow[] {
  return [
    ...parts.map(part =>
      describeAmount(
        i18n.t(`company.parts.${part}`),
        getMarginPartPaise(rows, part),
      ),
    ),
    {
      ...describeAmount(i18n.t('company.margin'), getMarginPaise(rows)),
      isTotal: true,
    },
  ];
}

export function describeAgentBalances(closingRows: TotalsRow[]): ReceiptRow[] {
  const walletPaise = getNetCredit(closingRows, 'wallet');
  const earningsPaise = getNetCredit(closingRows, 'earnings');
  const inTransitPaise = getNetCredit(closingRows, inTransit);
  return [
    describeAmount(i18n.t('company.agents.wallets'), walletPaise),
    describeAmount(i18n.t('company.agents.earnings'), earningsPaise),
    describeAmount(i18n.t('company.agents.inTransit'), inTransitPaise),
    {
      ...describeAmount(
        i18n.t('company.agents.owedTo'),
        walletPaise + earningsPaise + inTransitPaise,
      ),
      isTotal: true,
    },
    {
      ...describeAmount(
        i18n.t('company.agents.owedBy'),
        getNetDebit(closingRows, 'receivable'),
      ),
      isTotal: true,
    },
  ];
}

export function describeFunds(closingRows: TotalsRow[]): ReceiptRow[] {
  return [
    describeAmount(i18n.t('company.bank'), getNetDebit(closingRows, bank)),
    ...listPartnerIds(closingRows).map(id =>
      describeAmount(id, getNetDebit(closingRows, `partner:${id}`)),
    ),
  ];
}

export function describeTax(
  rows: TotalsRow[],
  closingRows: TotalsRow[],
): ReceiptRow[] {
  return [
    describeAmount(
      i18n.t('company.tax.gst', {percent: GST_PERCENT}),
      getIncludedGstPaise(rows),
    ),
    describeAmount(
      i18n.t('company.entries.kinds.gst_paid'),
      getNetDebit(rows, gstPaid),
    ),
    describeAmount(i18n.t('company.tax.withheld'), getWithheldTaxPaise(rows)),
    describeAmount(
      i18n.t('company.tax.unpaid'),
      getNetCredit(closingRows, taxWithheld),
    ),
  ];
}
