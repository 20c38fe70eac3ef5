import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useLiveList} from '@api/useLive';
import {ListRow, MessageCard} from '@components/ui';
import {formatRupees, type Wallet} from '@contract';
import {AppScreen} from '@shared/layout/AppScreen';
import {QueryView} from '@shared/layout/QueryView';
import {useAppNavigation} from '@shared/routes';
import {useUserName} from '@shared/users/useUser';

import {DEBTS_SOURCE} from '../../data/admin.sources';

function DebtRow({wallet: {user_id, debt_paise, closure}}: {wallet: Wallet}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  // Settling is all that can be done for a deleted account.
  const route = closure === 'closed' ? 'AdminAdjustment' : 'AdminUser';
  return (
    <ListRow
      title={useUserName(user_id)}
      subtitle={t(debt_paise > 0 ? 'admin.debts.owes' : 'admin.debts.isOwed')}
      value={formatRupees(Math.abs(debt_paise))}
      onPress={() => navigation.navigate(route, {userId: user_id})}
    />
  );
}

export function DebtsScreen() {
  const {t} = useTranslation();
  return (
    <AppScreen title={t('admin.debts.title')}>
      <QueryView query={useLiveList(DEBTS_SOURCE)}>
        {wallets =>
          wallets.length === 0 ? (
            <MessageCard
              icon={CircleCheck}
              tone="success"
              title={t('admin.debts.emptyTitle')}
            />
          ) : (
            <View className="gap-2">
              {wallets.map(wallet => (
                <DebtRow key={wallet.user_id} wallet={wallet} />
              ))}
            </View>
          )
        }
      </QueryView>
    </AppScreen>
  );
}
