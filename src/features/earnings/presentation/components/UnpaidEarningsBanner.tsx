import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {refreshCallQuery} from '@api/useCall';
import {useLiveDocument} from '@api/useLive';
import {Banner} from '@components/ui';
import {formatRupees} from '@contract';
import {useProfile} from '@providers/profile.context';
import {PinActionSheet} from '@shared/checkout/PinActionSheet';

import {getEarningsAccountSource} from '../../data/earnings.sources';

/** The next payment to the wallet, or what reversals will take from it. */
export function UnpaidEarningsBanner() {
  const {t} = useTranslation();
  const [repaymentPaise, setRepaymentPaise] = useState<number | null>(null);
  const account = useLiveDocument(
    getEarningsAccountSource(useProfile().id),
  ).data;
  const balancePaise = account?.balance_paise ?? 0;
  const amount = formatRupees(Math.abs(balancePaise));
  return (
    <>
      {balancePaise > 0 && (
        <Banner tone="primary" message={t('earnings.nextPayment', {amount})} />
      )}
      {balancePaise < 0 && (
        <Banner
          tone="pending"
          message={t('earnings.overpaid', {amount})}
          actions={[
            {
              title: t('earnings.repay'),
              onPress: () => setRepaymentPaise(-balancePaise),
            },
          ]}
        />
      )}
      {repaymentPaise !== null && (
        <PinActionSheet
          title={t('earnings.repay')}
          rows={[
            {
              label: t('earnings.reversed'),
              value: formatRupees(repaymentPaise),
              isTotal: true,
            },
          ]}
          action={pin =>
            callFunction('repayEarnings', {pin, amount_paise: repaymentPaise})
          }
          onSuccess={() => {
            setRepaymentPaise(null);
            void refreshCallQuery('listDeletionBlockers');
          }}
          onClose={() => setRepaymentPaise(null)}
        />
      )}
    </>
  );
}
