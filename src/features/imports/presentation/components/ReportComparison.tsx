import {useTranslation} from 'react-i18next';

import {Banner, ListRow} from '@components/ui';
import {
  formatDay,
  formatDayRange,
  formatIst,
  formatRupees,
  getDisplayStatus,
  type PartnerReportComparison,
  type ReportedTransaction,
} from '@contract';
import {HeroCard} from '@shared/layout/HeroCard';
import {useAppNavigation} from '@shared/routes';
import {useLanguage} from '@store/preferences.store';

import type {TableFileState} from '../hooks/useTableFile';
import {FileResultScreen} from './FileResultScreen';

interface ReportComparisonProps {
  comparison: PartnerReportComparison;
  tableFile: TableFileState<unknown>;
}

export function ReportComparison({
  comparison,
  tableFile,
}: ReportComparisonProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const {differing, only_theirs, only_ours, services, unqueried_count} =
    comparison;

  const describeOutcome = ({
    status,
    amount_paise,
  }: Pick<ReportedTransaction, 'status' | 'amount_paise'>) =>
    `${t(`statuses.${getDisplayStatus(status)}`)}, ${formatRupees(amount_paise)}`;
  const renderTransaction = (
    {id, service, reference}: ReportedTransaction,
    subtitle: string,
  ) => (
    <ListRow
      title={`${t(`services.${service}`)} · ${reference}`}
      subtitle={subtitle}
      onPress={() =>
        navigation.navigate('AdminTransaction', {transactionId: id})
      }
    />
  );

  const groups = [
    {
      label: t('adminImports.report.differing'),
      count: differing.count,
      rows: differing.items.map(({ours, theirs}) =>
        renderTransaction(
          ours,
          t('adminImports.report.difference', {
            ours: describeOutcome(ours),
            theirs: describeOutcome(theirs),
            row: theirs.row_number,
          }),
        ),
      ),
    },
    {
      label: t('adminImports.report.onlyTheirs'),
      count: only_theirs.count,
      rows: only_theirs.items.map(row => (
        <ListRow
          title={row.reference || row.provider_ref}
          subtitle={`${describeOutcome(row)}\n${t('adminImports.row', {row: row.row_number})} · ${formatDay(row.day, language)}`}
        />
      )),
    },
    {
      label: t('adminImports.report.onlyOurs'),
      count: only_ours.count,
      rows: only_ours.items.map(ours =>
        renderTransaction(
          ours,
          `${describeOutcome(ours)}\n${formatIst(ours.created_at, 'dateTime', language)}`,
        ),
      ),
    },
  ];

  return (
    <FileResultScreen
      title={t('adminImports.report.title')}
      tableFile={tableFile}
      groups={groups}>
      <HeroCard
        label={t('adminImports.report.differenceCount')}
        figure={String(differing.count + only_theirs.count + only_ours.count)}
        rows={[
          {
            label: t('imports.dates'),
            value: formatDayRange(
              {from_day: comparison.first_day, to_day: comparison.last_day},
              language,
            ),
          },
          {
            label: t('adminImports.report.rowCount'),
            value: String(comparison.row_count),
          },
          {
            label: t('adminImports.report.services'),
            value: services.map(service => t(`services.${service}`)).join(', '),
          },
          {
            label: t('adminImports.report.resolved'),
            value: String(comparison.resolved_count),
          },
        ].filter(row => row.value)}
      />
      {services.length === 0 && (
        <Banner tone="pending" message={t('adminImports.report.noneOurs')} />
      )}
      {unqueried_count > 0 && (
        <Banner
          tone="pending"
          message={t('adminImports.report.unqueried', {total: unqueried_count})}
          actions={[{title: t('common.retry'), onPress: tableFile.reloadFile}]}
        />
      )}
    </FileResultScreen>
  );
}
