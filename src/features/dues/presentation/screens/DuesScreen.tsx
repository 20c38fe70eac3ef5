import Store from 'lucide-react-native/icons/store';
import {useTranslation} from 'react-i18next';

import {usePagedList} from '@api/usePagedList';
import {Button} from '@components/ui';
import {formatRupees} from '@contract';
import {useProfile} from '@providers/profile.context';
import {useWallet} from '@shared/business/useWallet';
import {getOpenDuesSource} from '@shared/dues/dues.sources';
import {DuesRow} from '@shared/dues/DuesRows';
import {AppScreen} from '@shared/layout/AppScreen';
import {HeroCard} from '@shared/layout/HeroCard';
import {PagedList} from '@shared/layout/PagedList';
import {REASON_ICONS} from '@shared/requests/appearance';
import type {RouteProps} from '@shared/routes';
import {getPartyName} from '@shared/users/party-names';

export function DuesScreen({navigation}: RouteProps<'Dues'>) {
  const {t} = useTranslation();
  const list = usePagedList(getOpenDuesSource('lender_id', useProfile().id));
  const lentPaise = useWallet().data?.lent_paise ?? 0;
  return (
    <AppScreen
      title={t('dues.title')}
      layout="list"
      footer={
        <Button
          title={t('dues.send.title')}
          onPress={() => navigation.navigate('SendMoney')}
        />
      }>
      <PagedList
        list={list}
        header={
          lentPaise > 0 && (
            <HeroCard
              label={t('dues.toCollect')}
              figure={formatRupees(lentPaise)}
            />
          )
        }
        renderItem={dues => (
          <DuesRow
            dues={dues}
            icon={Store}
            title={getPartyName(dues.borrower)}
            subtitle={dues.borrower?.shop_name}
          />
        )}
        empty={{
          icon: REASON_ICONS.repayment,
          title: t('dues.emptyTitle'),
          message: t('dues.emptyMessage'),
        }}
      />
    </AppScreen>
  );
}
