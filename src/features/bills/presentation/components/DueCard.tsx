import {useTranslation} from 'react-i18next';

import {Banner} from '@components/ui';
import {
  type BillHistory,
  type FetchedBill,
  formatDay,
  formatRupees,
  istDay,
  MINUTE_MS,
  sumBillPayments,
} from '@contract';
import {HeroCard} from '@shared/layout/HeroCard';
import {useLanguage} from '@store/preferences.store';
import {useNow} from '@utils/useNow';

import {getPayablePaise} from '../../domain/bill-order';

/** A fetched bill: the payable amount, with whichever of name, date and number the biller sent. */
export function DueCard({
  bill,
  history,
}: {
  bill: FetchedBill;
  history: BillHistory;
}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const today = istDay(useNow(MINUTE_MS));
  const dueDate = bill.due_date && formatDay(bill.due_date, language);
  const rows = [
    {label: t('bills.customer'), value: bill.customer_name},
    {label: t('bills.dueDate'), value: dueDate},
    {label: t('bills.billNumber'), value: bill.bill_number},
  ].flatMap(({label, value}) => (value ? [{label, value}] : []));
  const isPartlyPaid = history.part_payments.length > 0;
  const partPaymentTiles = [
    {label: t('bills.billerAmount'), value: formatRupees(bill.due_paise)},
    {
      label: t('bills.paidAmount'),
      value: formatRupees(sumBillPayments(history.part_payments)),
    },
  ];

  return (
    <>
      <HeroCard
        label={t(isPartlyPaid ? 'bills.remainder' : 'bills.dueAmount')}
        figure={formatRupees(getPayablePaise(bill, history))}
        tiles={isPartlyPaid ? partPaymentTiles : undefined}
        rows={rows}
      />
      {bill.due_date !== null && bill.due_date < today && (
        <Banner tone="pending" message={t('bills.overdue')} />
      )}
    </>
  );
}
