import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ChipGroup} from '@components/filters';
import {type DisplayStatus, SERVICES, getWalletEffect} from '@contract';

import type {HistoryFilter} from '../../domain/history-filter';

const STATUSES: DisplayStatus[] = ['pending', 'success', 'failed', 'reversed'];

/** Enquiries come last, because they are rarely looked up. */
const ORDERED_SERVICES = [
  ...SERVICES.filter(service => getWalletEffect(service) !== 'none'),
  ...SERVICES.filter(service => getWalletEffect(service) === 'none'),
];

interface HistoryFilterChipsProps {
  filter: HistoryFilter;
  onChange(filter: HistoryFilter): void;
}

export function HistoryFilterChips({
  filter,
  onChange,
}: HistoryFilterChipsProps) {
  const {t} = useTranslation();
  return (
    <View className="gap-2">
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
        onChange={service => onChange({...filter, service})}
      />
      <ChipGroup<HistoryFilter['status']>
        label={t('transactions.status')}
        options={[
          {value: 'all', label: t('common.all')},
          ...STATUSES.map(value => ({value, label: t(`statuses.${value}`)})),
        ]}
        value={filter.status}
        onChange={status => onChange({...filter, status})}
      />
    </View>
  );
}
