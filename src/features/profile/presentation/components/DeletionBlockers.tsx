import {useTranslation} from 'react-i18next';

import {Banner, type ButtonProps, Section} from '@components/ui';
import {type DeletionBlocker, formatRupees} from '@contract';
import {useWallet} from '@shared/business/useWallet';
import {useAppNavigation} from '@shared/routes';

/** Each thing that prevents the deletion, with the way to clear it. */
export function DeletionBlockers({
  blockers,
  balancePaise,
}: {
  blockers: DeletionBlocker[];
  balancePaise: number;
}) {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const isLender = Boolean(useWallet().data?.lent_paise);
  const actionsByBlocker: Record<DeletionBlocker, ButtonProps[]> = {
    debt_outstanding: [
      {title: t('wallet.topup.title'), onPress: () => navigate('Topup')},
    ],
    dues_outstanding: [
      {
        title: t('dues.title'),
        onPress: () => navigate(isLender ? 'Dues' : 'Wallet'),
      },
    ],
    wallet_not_empty: [
      {
        title: t('profile.deletion.moveToBank', {
          amount: formatRupees(balancePaise),
        }),
        onPress: () => navigate('Payout', {amountPaise: balancePaise}),
      },
    ],
    cash_owed: [
      {
        title: t('cash.unfinished.title'),
        onPress: () => navigate('Unfinished'),
      },
    ],
    items_pending: [
      {
        title: t('dashboard.tiles.history'),
        onPress: () => navigate('Transactions'),
      },
      {title: t('dashboard.tiles.wallet'), onPress: () => navigate('Wallet')},
    ],
    downline_not_empty: [
      {
        title: t('dashboard.tiles.support'),
        onPress: () => navigate('NewTicket'),
      },
    ],
    earnings_unsettled: [
      {title: t('earnings.title'), onPress: () => navigate('Earnings')},
    ],
    last_admin: [],
  };
  if (blockers.length === 0) return null;
  return (
    <Section title={t('profile.deletion.blockersTitle')}>
      {blockers.map(blocker => (
        <Banner
          key={blocker}
          tone="pending"
          message={t(`refusals.${blocker}`)}
          actions={actionsByBlocker[blocker]}
        />
      ))}
    </Section>
  );
}
