import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {refreshCallQuery, useCallQueryError} from '@api/useCall';
import {usePagedList} from '@api/usePagedList';
import {ChipGroup} from '@components/filters';
import {Input} from '@components/form';
import {Button} from '@components/ui';
import {formatRupees, istDay, LOW_BALANCE_PAISE, MINUTE_MS} from '@contract';
import {useProfile} from '@providers/profile.context';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {AppScreen} from '@shared/layout/AppScreen';
import {PagedList} from '@shared/layout/PagedList';
import {
  getRetailerAlertSource,
  INACTIVE_DAY_COUNT,
  RETAILER_ALERTS,
  type RetailerAlert,
} from '@shared/network/network.sources';
import type {RouteProps} from '@shared/routes';
import {getUserSearchSource} from '@shared/users/users.sources';
import {useDebouncedValue} from '@utils/useDebouncedValue';
import {useNow} from '@utils/useNow';

import {ReferralCard} from '../components/ReferralCard';
import {RetailerRow} from '../components/RetailerRow';

const refreshVolumes = () => refreshCallQuery('getDownlineVolumes');

export function DownlineScreen({navigation, route}: RouteProps<'Downline'>) {
  const {t} = useTranslation();
  const {id: parentId, referral_code} = useProfile();
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim());
  const today = istDay(useNow(MINUTE_MS));
  const [filter, setFilter] = useState<RetailerAlert | 'all'>(
    route.params?.alert ?? 'all',
  );
  // A search covers the whole downline.
  const alert = filter === 'all' || searchText ? null : filter;
  const retailers = usePagedList(
    alert
      ? getRetailerAlertSource(parentId, alert, today)
      : getUserSearchSource({parentId, searchText}),
  );
  const volumeError = useCallQueryError('getDownlineVolumes');

  const emptyText = alert
    ? {
        title: t('earnings.noAlert'),
        message: t(`earnings.alerts.${alert}.rule`, {
          amount: formatRupees(LOW_BALANCE_PAISE),
          days: INACTIVE_DAY_COUNT,
        }),
      }
    : {title: t('downline.emptyTitle'), message: t('downline.emptyMessage')};

  const refetchWithVolumes = () => {
    void refreshVolumes();
    return retailers.refetch();
  };

  return (
    <AppScreen
      title={t('downline.title')}
      layout="list"
      footer={
        !typedText && (
          <Button
            icon={UserPlus}
            title={t('downline.add')}
            onPress={() => navigation.navigate('AddRetailer')}
          />
        )
      }>
      <PagedList
        list={{...retailers, refetch: refetchWithVolumes}}
        renderItem={user => (
          <RetailerRow user={user} isInactive={alert === 'inactive'} />
        )}
        header={
          <>
            <Input
              kind="search"
              label={t('common.search')}
              placeholder={t('downline.search')}
              value={typedText}
              onChangeText={setTypedText}
            />
            {!typedText && (
              <ChipGroup
                label={t('downline.title')}
                options={[
                  {value: 'all', label: t('earnings.allRetailers')},
                  ...RETAILER_ALERTS.map(value => ({
                    value,
                    label: t(`earnings.alerts.${value}.title`),
                  })),
                ]}
                value={filter}
                onChange={setFilter}
              />
            )}
            {referral_code && !typedText && !alert ? (
              <ReferralCard code={referral_code} />
            ) : null}
            <ErrorBanner error={volumeError} onRetry={refreshVolumes} />
          </>
        }
        empty={
          searchText
            ? {
                icon: SearchX,
                title: t('downline.noMatchTitle'),
                message: t('common.noMatches'),
              }
            : {icon: Users, ...emptyText}
        }
      />
    </AppScreen>
  );
}
