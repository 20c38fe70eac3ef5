import {useTranslation} from 'react-i18next';

import {Banner} from '@components/ui';
import {formatRupees} from '@contract';

import type {PayoutTerms} from '../../domain/payout';

/** Says, before the agent asks, whether a payout goes at once or why it will wait. */
export function PayoutTermsBanner({terms}: {terms: PayoutTerms}) {
  const {t} = useTranslation();
  const {queue_reason, instant_left_paise} = terms;
  if (queue_reason === null && instant_left_paise > 0) {
    return (
      <Banner
        tone="success"
        title={t('wallet.payout.instantTitle')}
        message={t('wallet.payout.instantLeft', {
          amount: formatRupees(instant_left_paise),
        })}
      />
    );
  }
  return (
    <Banner
      tone="pending"
      title={t('wallet.payout.queuedTitle')}
      message={t(
        queue_reason
          ? `wallet.payout.queueReasons.${queue_reason}`
          : 'wallet.payout.limitUsed',
      )}
    />
  );
}
