import {useTranslation} from 'react-i18next';

import {formatRupees} from '@contract';
import {AppScreen} from '@shared/layout/AppScreen';
import {HeroCard} from '@shared/layout/HeroCard';
import type {RouteProps} from '@shared/routes';

import {getPayoutSource} from '../../data/wallet.sources';
import {STATE_TONES} from '../appearance';
import {PayoutFacts} from '../components/PayoutFacts';
import {RecordView} from '../components/RecordView';
import {StatusBanner} from '../components/StatusBanner';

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
