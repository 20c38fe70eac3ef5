import {useTranslation} from 'react-i18next';

import {Banner} from '@components/ui';
import {
  type FetchedBill,
  formatIst,
  formatRupees,
  getIstDayStart,
  istDay,
  MINUTE_MS,
} from '@contract';
import {HeroCard} from '@shared/layout/HeroCard';
import {useLanguage} from '@store/preferences.store';
import {useNow} from '@utils/useNow';

/** A fetched bill: the due amount, with whichever of name, date and number the biller sent. */
export function DueCard({bill}: {bill: FetchedBill}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const today = istDay(useNow(MINUTE_MS));
  const dueDate =
    bill.due_date && formatIst(getIstDayStart(bill.due_date), 'date', language);
  const rows = [
    {label: t('bills.customer'), value: bill.customer_name},
    {label: t('bills.dueDate'), value: dueDate},
    {label: t('bills.billNumber'), value: bill.bill_number},
  ].flatMap(({label, value}) => (value ? [{label, value}] : []));

  return (
    <>
      <HeroCard
        label={t('bills.dueAmount')}
        figure={formatRupees(bill.due_paise)}
        rows={rows}
      />
      {bill.due_date !== null && bill.due_date < today && (
        <Banner tone="pending" message={t('bills.overdue')} />
      )}
    </>
  );
}
