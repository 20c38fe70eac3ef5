import {useTranslation} from 'react-i18next';

import {useLiveDocument} from '@api/useLive';
import {Skeleton} from '@components/ui';
import {formatRupees, type ReceiptRow} from '@contract';
import {HeroCard} from '@shared/layout/HeroCard';
import {QueryView} from '@shared/layout/QueryView';
import {getUserWalletSource} from '@shared/users/users.sources';

import {listDebtRows} from '../describe-debt';

interface UserWalletCardProps {
  userId: string;
  rows?: ReceiptRow[];
}

export function UserWalletCard({userId, rows = []}: UserWalletCardProps) {
  const {t} = useTranslation();
  return (
    <QueryView
      query={useLiveDocument(getUserWalletSource(userId))}
      skeleton={<Skeleton rowCount={1} rowHeight={97} />}>
      {wallet =>
        wallet && (
          <HeroCard
            label={t('dashboard.balance')}
            figure={formatRupees(wallet.balance_paise)}
            rows={[...rows, ...listDebtRows(wallet, t)]}
          />
        )
      }
    </QueryView>
  );
}
