import {useTranslation} from 'react-i18next';

import {ListRow, type ListRowProps} from '@components/ui';
import {formatRupees, type Totals} from '@contract';

/** The successes of one service or period. */
export function TotalsRow({
  totals,
  ...rowProps
}: Pick<ListRowProps, 'title' | 'icon'> & {totals: Totals}) {
  const {t} = useTranslation();
  const count = t('reports.successCount', {total: totals.count});
  const charges = t('reports.chargesAmount', {
    amount: formatRupees(totals.charge_paise),
  });
  return (
    <ListRow
      {...rowProps}
      subtitle={totals.charge_paise > 0 ? `${count}\n${charges}` : count}
      value={formatRupees(totals.amount_paise)}
      valueCaption={t('reports.earnedAmount', {
        amount: formatRupees(totals.commission_paise),
      })}
    />
  );
}
