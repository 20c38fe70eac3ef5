import {useTranslation} from 'react-i18next';

import {ChipGroup} from '@components/filters';
import {type DisplayStatus, SERVICES, getWalletEffect} from '@contract';

import type {HistoryFilter} from '../../domain/history-filter';
import type {HistoryFilterControls} from '../hooks/useHistoryFilter';

const STATUSES: DisplayStatus[] = ['pending', 'success', 'failed', 'reversed'];

/** Enquiries come last, because they are rarely looked up. */
const ORDERED_SERVICES = [
  ...SERVICES.filter(service => getWalletEffect(service) !== 'none'),
  ...SERVICES.filter(service => getWalletEffect(service) === 'none'),
];

export function HistoryFilterChips({
  controls: {filter, setService, setStatus},
}: {
  controls: HistoryFilterControls;
}) {
  const {t} = useTranslation();
  return (
    <>
      <ChipGroup<HistoryFilter['service']>
        label={t('transactions.service')}
        options={[
          {value: 'all', label: t('transactions.allServices')},
          ...ORDERED_SERVICES.map(value => ({
            value,
            label: t(`services.${value}`),
          })),
        ]}
        value={filter.service}
        onChange={setService}
      />
      <ChipGroup<HistoryFilter['status']>
        label={t('transactions.status')}
        options={[
          {value: 'all', label: t('common.all')},
          ...STATUSES.map(value => ({value, label: t(`statuses.${value}`)})),
        ]}
        value={filter.status}
        onChange={setStatus}
      />
    </>
  );
}
