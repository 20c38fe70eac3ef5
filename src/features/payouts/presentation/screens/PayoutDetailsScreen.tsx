import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {formatRupees, isPayoutUnclaimed} from '@contract';
import {AppScreen} from '@shared/layout/AppScreen';
import {HeroCard} from '@shared/layout/HeroCard';
import {STATE_TONES} from '@shared/requests/appearance';
import {describePayout} from '@shared/requests/describe-payout';
import {RecordView} from '@shared/requests/RecordView';
import {getPayoutSource} from '@shared/requests/requests.sources';
import {StatusBanner} from '@shared/requests/StatusBanner';
import {TakeBackButton} from '@shared/requests/TakeBackButton';
import type {RouteProps} from '@shared/routes';

import {CheckPayoutButton} from '../components/CheckPayoutButton';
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
              message={describePayout(payout)}
            />
            <PayoutFacts payout={payout} />
            {payout.status === 'sending' && (
              <CheckPayoutButton payoutId={payout.id} />
            )}
            {isPayoutUnclaimed(payout) && (
              <TakeBackButton
                message={t('wallet.payout.cancelMessage')}
                cancelRequest={() =>
                  callFunction('cancelPayout', {payout_id: payout.id})
                }
              />
            )}
          </>
        )}
      </RecordView>
    </AppScreen>
  );
}
