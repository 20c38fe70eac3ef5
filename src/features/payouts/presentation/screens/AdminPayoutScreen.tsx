import {useTranslation} from 'react-i18next';

import {Banner} from '@components/ui';
import {formatRupees, type Payout} from '@contract';
import {useProfile} from '@providers/profile.context';
import {AppScreen} from '@shared/layout/AppScreen';
import {HeroCard} from '@shared/layout/HeroCard';
import {STATE_TONES} from '@shared/requests/appearance';
import {RecordView} from '@shared/requests/RecordView';
import {getPayoutSource} from '@shared/requests/requests.sources';
import {StatusBanner} from '@shared/requests/StatusBanner';
import type {RouteProps} from '@shared/routes';
import {UserRow} from '@shared/users/UserRow';
import {useUser} from '@shared/users/useUser';

import {CheckPayoutButton} from '../components/CheckPayoutButton';
import {ClaimedPayout} from '../components/ClaimedPayout';
import {ClaimPrompt, TakeoverPrompt} from '../components/ClaimPrompt';
import {HolderNameCard} from '../components/HolderNameCard';
import {PayoutFacts} from '../components/PayoutFacts';
import {PayoutReview} from '../components/PayoutReview';

/** The outcome of a payout that this admin does not hold, or the way to claim it. */
function PayoutProgress({payout}: {payout: Payout}) {
  const {t} = useTranslation();
  const {status, reason, decided_at, claimed_at} = payout;
  if (decided_at !== null || status === 'sending') {
    return (
      <StatusBanner
        tone={STATE_TONES[status]}
        title={t(`wallet.payout.states.${status}`)}
        reason={reason}
      />
    );
  }
  if (claimed_at === null) return <ClaimPrompt payout={payout} />;
  return <TakeoverPrompt payout={payout} claimedAt={claimed_at} />;
}

function QueueReasonBanner({
  payout: {queue_reason, decided_at},
}: {
  payout: Payout;
}) {
  const {t} = useTranslation();
  if (!queue_reason || decided_at !== null) return null;
  return (
    <Banner
      tone="neutral"
      title={t('adminPayouts.queuedTitle')}
      message={t(`adminPayouts.queueReasons.${queue_reason}`)}
    />
  );
}

function AdminPayout({payout}: {payout: Payout}) {
  const {t} = useTranslation();
  const agent = useUser(payout.user_id).data;
  const awaitsName =
    payout.queue_reason === 'name_unconfirmed' && payout.decided_at === null;
  const isClaimer = useProfile().id === payout.claimed_by;
  return (
    <>
      <HeroCard
        label={t('common.amount')}
        figure={formatRupees(payout.amount_paise)}
      />
      {agent && <UserRow user={agent} />}
      <QueueReasonBanner payout={payout} />
      {awaitsName && <HolderNameCard payout={payout} />}
      {isClaimer && payout.status === 'claimed' ? (
        <ClaimedPayout payout={payout} />
      ) : (
        <>
          <PayoutProgress payout={payout} />
          {payout.reference ? <CheckPayoutButton payoutId={payout.id} /> : null}
          {payout.in_review && <PayoutReview payout={payout} />}
          <PayoutFacts
            payout={payout}
            extraRows={[
              {
                label: t('admin.fields.provider_ref'),
                value: payout.provider_ref,
              },
              {
                label: t('admin.review.failureCode'),
                value: payout.failure?.code,
              },
            ]}
          />
        </>
      )}
      {!awaitsName && <HolderNameCard payout={payout} />}
    </>
  );
}

export function AdminPayoutScreen({route}: RouteProps<'AdminPayout'>) {
  const {t} = useTranslation();
  return (
    <AppScreen requiresNetwork title={t('wallet.payout.detailsTitle')}>
      <RecordView source={getPayoutSource(route.params.payoutId)}>
        {payout => <AdminPayout payout={payout} />}
      </RecordView>
    </AppScreen>
  );
}
