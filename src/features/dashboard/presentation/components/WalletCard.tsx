import {useTranslation} from 'react-i18next';

import {useLiveDocument} from '@api/useLive';
import {Skeleton} from '@components/ui';
import {istDay, MINUTE_MS, sumDailyTotals} from '@contract';
import {useProfile} from '@providers/profile.context';
import {useWallet} from '@shared/business/useWallet';
import {HeroCard} from '@shared/layout/HeroCard';
import {QueryView} from '@shared/layout/QueryView';
import {formatKnownRupees} from '@utils/formatKnownRupees';
import {useNow} from '@utils/useNow';

import {getDayTotalsSource} from '../../data/dashboard.sources';

export function WalletCard() {
  const {t} = useTranslation();
  const wallet = useWallet();
  const today = useLiveDocument(
    getDayTotalsSource(useProfile().id, istDay(useNow(MINUTE_MS))),
  ).data;
  const totals =
    today === undefined
      ? undefined
      : sumDailyTotals(today ? [today] : [], 'success');
  return (
    <QueryView
      query={wallet}
      skeleton={<Skeleton rowCount={1} rowHeight={164} />}>
      {data => (
        <HeroCard
          label={t('dashboard.balance')}
          figure={formatKnownRupees(data?.balance_paise)}
          tiles={[
            {
              label: t('dashboard.todayCommission'),
              value: formatKnownRupees(totals?.commission_paise),
            },
            {
              label: t('dashboard.todayVolume'),
              value: formatKnownRupees(totals?.amount_paise),
            },
          ]}
        />
      )}
    </QueryView>
  );
}
