import {useTranslation} from 'react-i18next';

import {formatRupees} from '@contract';
import {AppScreen} from '@shared/layout/AppScreen';
import {HeroCard} from '@shared/layout/HeroCard';
import {STATE_TONES} from '@shared/requests/appearance';
import {RecordView} from '@shared/requests/RecordView';
import {StatusBanner} from '@shared/requests/StatusBanner';
import type {RouteProps} from '@shared/routes';

import {getPayoutSource} from '../../data/payouts.sources';
import {PayoutFacts} from '../components/PayoutFacts';

export function PayoutDetailsScreen({route}: RouteProps<'PayoutDetails'>) {
  const {t} = useTranslation();
  return (
    <AppScreen title={t('wallet.payout.detailsTitle')}>
      <RecordView source={getPayoutSource(route.params.payoutId)}>
        {payout => (
          <>
            <HeroCard
              label={t('common.amount')}
              figure={formatRupees(payout.amount_paise)}
            />
            <StatusBanner
              tone={STATE_TONES[payout.status]}
              title={t(`wallet.payout.states.${payout.status}`)}
              reason={payout.reason}
              message={t(`wallet.payout.explanations.${payout.status}`)}
            />
            <PayoutFacts payout={payout} />
          </>
        )}
      </RecordView>
    </AppScreen>
  );
}
