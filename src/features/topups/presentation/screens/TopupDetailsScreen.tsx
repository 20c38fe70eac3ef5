import {useTranslation} from 'react-i18next';

import {useLiveDocument} from '@api/useLive';
import {Button} from '@components/ui';
import {formatRupees, type TopupRequest} from '@contract';
import {useProfile} from '@providers/profile.context';
import {getTopupSource} from '@shared/approvals/approvals.sources';
import {AppScreen} from '@shared/layout/AppScreen';
import {DocumentView} from '@shared/layout/DocumentView';
import {HeroCard} from '@shared/layout/HeroCard';
import {StoredPhoto} from '@shared/photos/StoredPhoto';
import {STATE_TONES} from '@shared/requests/appearance';
import {StatusBanner} from '@shared/requests/StatusBanner';
import type {RouteProps} from '@shared/routes';

import {getTopupMethod, getTopupState} from '@shared/requests/topup-state';

import {QrCard} from '../components/QrCard';
import {
  CancelTopupButton,
  CheckPaymentButton,
} from '../components/TopupActions';
import {OwnTopupFacts, RetailerTopupFacts} from '../components/TopupFacts';

function TopupDetails({topup}: {topup: TopupRequest}) {
  const {t} = useTranslation();
  const {qr, status, slip_url} = topup;
  const state = getTopupState(topup);
  const isOwn = useProfile().id === topup.user_id;
  const canCheckPayment =
    qr?.is_tracked && !qr.is_paid && status !== 'approved';
  return (
    <>
      {qr && status === 'pending' ? (
        <QrCard topup={topup} qr={qr} />
      ) : (
        <HeroCard
          label={t(`wallet.topup.modes.${getTopupMethod(topup)}`)}
          figure={formatRupees(topup.amount_paise)}
        />
      )}
      <StatusBanner
        tone={STATE_TONES[state]}
        title={t(`wallet.topup.states.${state}`)}
        reason={topup.reason}
        message={t(
          isOwn
            ? `wallet.topup.explanations.${state}`
            : 'wallet.topup.movedToRetailer',
        )}
      />
      {canCheckPayment && <CheckPaymentButton topup={topup} />}
      {isOwn ? (
        <OwnTopupFacts topup={topup} />
      ) : (
        <RetailerTopupFacts topup={topup} />
      )}
      {slip_url ? (
        <StoredPhoto photoId={slip_url} label={t('wallet.topup.slip')} />
      ) : null}
      {isOwn && status === 'pending' && <CancelTopupButton topup={topup} />}
    </>
  );
}

export function TopupDetailsScreen({
  navigation,
  route,
}: RouteProps<'TopupDetails'>) {
  const {t} = useTranslation();
  const query = useLiveDocument(getTopupSource(route.params.topupId));
  const titleKey = query.data?.is_sent
    ? 'wallet.ledger.reasons.topup'
    : 'wallet.topup.detailsTitle';
  return (
    <AppScreen
      title={t(titleKey)}
      footer={
        route.params.isJustSent && (
          <Button
            title={t('common.done')}
            onPress={() => navigation.popToTop()}
          />
        )
      }>
      <DocumentView query={query}>
        {topup => <TopupDetails topup={topup} />}
      </DocumentView>
    </AppScreen>
  );
}
