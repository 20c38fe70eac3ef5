import SearchX from 'lucide-react-native/icons/search-x';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useCallQuery} from '@api/useCall';
import {ChipGroup} from '@components/filters';
import {Input} from '@components/form';
import {ListRow} from '@components/ui';
import {
  formatFinancialYear,
  formatRupees,
  getFinancialQuarter,
  getQuarterId,
  listRecentQuarters,
  type TdsRow,
} from '@contract';
import {AppScreen} from '@shared/layout/AppScreen';
import {PagedList} from '@shared/layout/PagedList';
import {REASON_ICONS} from '@shared/requests/appearance';
import type {RouteProps} from '@shared/routes';

import {TdsSummary} from '../components/TdsSummary';

/** Three financial years. */
const QUARTER_COUNT = 12;

function filterRows(rows: TdsRow[], searchText: string): TdsRow[] {
  const words = searchText.toUpperCase().split(/\s+/);
  return rows.filter(({pan, name}) => {
    const text = `${pan} ${name}`.toUpperCase();
    return words.every(word => text.includes(word));
  });
}

export function TdsReportScreen({navigation}: RouteProps<'AdminTax'>) {
  const {t} = useTranslation();
  const [openedAt] = useState(Date.now);
  const [quarterId, setQuarterId] = useState<string>();
  const [searchText, setSearchText] = useState('');
  const quarters = listRecentQuarters(openedAt, QUARTER_COUNT);
  const quarter =
    quarters.find(option => getQuarterId(option) === quarterId) ??
    getFinancialQuarter(openedAt);
  const {
    data: report,
    error,
    dataUpdatedAt,
    refetch,
  } = useCallQuery('getTdsReport', quarter);
  const matches = useMemo(
    () => report && filterRows(report.rows, searchText),
    [report, searchText],
  );
  const hasRows = report !== undefined && report.rows.length > 0;

  const header = (
    <>
      <ChipGroup
        label={t('adminTax.quarter')}
        options={quarters.map(option => ({
          value: getQuarterId(option),
          label: `Q${option.quarter} ${formatFinancialYear(option.year)}`,
        }))}
        value={getQuarterId(quarter)}
        onChange={setQuarterId}
      />
      {hasRows && (
        <>
          <TdsSummary key={quarterId} quarter={quarter} report={report} />
          <Input
            kind="search"
            label={t('common.search')}
            placeholder={t('adminTax.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </>
      )}
    </>
  );

  return (
    <AppScreen title={t('adminTax.title')} layout="list">
      <PagedList
        list={{data: matches, error, dataUpdatedAt, refetch}}
        header={header}
        renderItem={row => (
          <ListRow
            title={row.pan || t('adminTax.noPan')}
            subtitle={row.name || t('downline.deletedName')}
            value={formatRupees(row.tax_paise)}
            valueCaption={t('reports.earnedAmount', {
              amount: formatRupees(row.commission_paise),
            })}
            onPress={() =>
              navigation.navigate('AdminUserTax', {
                userId: row.id,
                year: quarter.year,
              })
            }
          />
        )}
        empty={
          hasRows
            ? {icon: SearchX, title: t('common.noMatches')}
            : {
                icon: REASON_ICONS.tax,
                title: t('adminTax.emptyTitle'),
                message: t('adminTax.emptyMessage'),
              }
        }
      />
    </AppScreen>
  );
}
