import Download from 'lucide-react-native/icons/download';
import Percent from 'lucide-react-native/icons/percent';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {useLiveDocument} from '@api/useLive';
import {usePagedList} from '@api/usePagedList';
import {Tabs} from '@components/filters';
import {IconButton, ListRow, Sheet, Text} from '@components/ui';
import {
  EARNINGS_GROUPS,
  type EarningsGroup,
  formatRupees,
  getIstMonth,
  istDay,
  listServiceEarnings,
  MINUTE_MS,
  type RetailerEarnings,
  type ServiceEarnings,
  sumEarningsTotals,
} from '@contract';
import {useProfile} from '@providers/profile.context';
import {SERVICE_ICONS} from '@shared/activity/appearance';
import {DocumentButtons} from '@shared/documents/DocumentButtons';
import {AppScreen} from '@shared/layout/AppScreen';
import {HeroCard} from '@shared/layout/HeroCard';
import {PagedList} from '@shared/layout/PagedList';
import {getEarningsTotalsSource} from '@shared/network/network.sources';
import {useLanguage} from '@store/preferences.store';
import {formatKnownRupees} from '@utils/formatKnownRupees';
import {useNow} from '@utils/useNow';

import {getRetailerEarningsSource} from '../../data/earnings.sources';
import {PeriodChips} from '../components/PeriodChips';
import {UnpaidEarningsBanner} from '../components/UnpaidEarningsBanner';

type EarningsItem = RetailerEarnings | ServiceEarnings;

function EarningsRow({item}: {item: EarningsItem}) {
  const {t} = useTranslation();
  const volume = t('earnings.volumeOf', {
    amount: formatRupees(item.volume_paise),
  });
  const description =
    'retailer_id' in item
      ? {
          title: item.name || t('downline.deletedName'),
          subtitle: [item.shop_name, volume].filter(Boolean).join('\n'),
        }
      : {
          icon: SERVICE_ICONS[item.id],
          title: t(`services.${item.id}`),
          subtitle: volume,
        };
  return <ListRow {...description} value={formatRupees(item.share_paise)} />;
}

export function EarningsScreen() {
  const {t} = useTranslation();
  const language = useLanguage();
  const {id: userId} = useProfile();
  const now = useNow(MINUTE_MS);
  const [period, setPeriod] = useState(getIstMonth(now));
  const [group, setGroup] = useState<EarningsGroup>('retailer');
  const [isExporting, setIsExporting] = useState(false);
  const totals = useLiveDocument(getEarningsTotalsSource(userId, period));
  const isLoaded = totals.data !== undefined;
  const sums = isLoaded ? sumEarningsTotals(totals.data) : undefined;
  const lists = {
    retailer: usePagedList(getRetailerEarningsSource(userId, period)),
    service: {
      ...totals,
      data: isLoaded ? listServiceEarnings(totals.data) : undefined,
    },
  };

  return (
    <AppScreen
      title={t('earnings.title')}
      layout="list"
      headerAction={
        <IconButton
          icon={Download}
          label={t('earnings.export')}
          onPress={() => setIsExporting(true)}
        />
      }>
      <PagedList<EarningsItem>
        list={lists[group]}
        renderItem={item => <EarningsRow item={item} />}
        header={
          <>
            <PeriodChips
              today={istDay(now)}
              value={period}
              onChange={setPeriod}
            />
            <HeroCard
              label={t('earnings.earned')}
              figure={formatKnownRupees(sums?.share_paise)}
              tiles={[
                {
                  label: t('earnings.volume'),
                  value: formatKnownRupees(sums?.volume_paise),
                },
                {
                  label: t('downline.monthCount'),
                  value: String(sums?.count ?? '…'),
                },
              ]}
            />
            <UnpaidEarningsBanner />
            <Tabs
              label={t('earnings.title')}
              options={EARNINGS_GROUPS.map(value => ({
                value,
                label: t(`earnings.groups.${value}`),
              }))}
              value={group}
              onChange={setGroup}
            />
          </>
        }
        empty={{
          icon: Percent,
          title: t('earnings.emptyTitle'),
          message: t('earnings.emptyMessage'),
        }}
      />
      {isExporting && (
        <Sheet
          title={t('earnings.export')}
          onClose={() => setIsExporting(false)}>
          <Text tone="neutral">{t(`earnings.exportMessages.${group}`)}</Text>
          <DocumentButtons
            format="CSV"
            fetchDocument={() =>
              callFunction('getEarningsCsv', {
                period,
                group_by: group,
                language,
              })
            }
          />
        </Sheet>
      )}
    </AppScreen>
  );
}
