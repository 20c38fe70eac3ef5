import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card, DetailRows, Text} from '@components/ui';
import {
  type DailyTotals,
  formatRupees,
  type Service,
  sumDailyTotals,
} from '@contract';
import {HeroCard} from '@shared/layout/HeroCard';

import {listUncountedTotals} from '../../domain/status-totals';

export interface ReportTotalsProps {
  days: readonly DailyTotals[];
  services: readonly Service[];
}

/** The totals of the successes, with the other statuses apart. */
export function ReportTotals({days, services}: ReportTotalsProps) {
  const {t} = useTranslation();
  const successes = sumDailyTotals(days, 'success', services);
  const uncountedRows = listUncountedTotals(days, services).map(
    ({status, totals}) => ({
      label: `${t(`statuses.${status}`)} (${totals.count})`,
      value: formatRupees(totals.amount_paise),
    }),
  );
  return (
    <View testID="report-totals" className="gap-3">
      <HeroCard
        label={t('reports.volumeOfSuccesses', {total: successes.count})}
        figure={formatRupees(successes.amount_paise)}
        tiles={[
          {
            label: t('reports.commission'),
            value: formatRupees(successes.commission_paise),
          },
          {
            label: t('reports.charges'),
            value: formatRupees(successes.charge_paise),
          },
        ]}
      />
      {uncountedRows.length > 0 && (
        <Card>
          <Text variant="label">{t('reports.uncounted')}</Text>
          <DetailRows rows={uncountedRows} />
        </Card>
      )}
    </View>
  );
}
