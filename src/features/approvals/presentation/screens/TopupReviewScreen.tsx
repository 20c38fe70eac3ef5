import {useTranslation} from 'react-i18next';

import {useLiveDocument} from '@api/useLive';
import {Banner, Button} from '@components/ui';
import {isTopupApprover, type TopupRequest} from '@contract';
import {useProfile} from '@providers/profile.context';
import {getTopupSource} from '@shared/approvals/approvals.sources';
import {AppScreen} from '@shared/layout/AppScreen';
import {QueryView} from '@shared/layout/QueryView';
import {getTopupMethod} from '@shared/requests/topup-state';
import type {RouteProps} from '@shared/routes';

import {TopupDecision} from '../components/TopupDecision';
import {TopupDetails} from '../components/TopupDetails';

function TopupStatusBanner({topup}: {topup: TopupRequest}) {
  const {t} = useTranslation();
  const {status, reason} = topup;
  const isApprover = isTopupApprover(useProfile(), topup);
  if (status === 'pending')
    return (
      <Banner
        tone="pending"
        message={t(
          isApprover
            ? `approvals.topups.check.${getTopupMethod(topup)}`
            : 'approvals.topups.withDistributor',
        )}
      />
    );
  if (topup.closed_as)
    return (
      <Banner
        tone="neutral"
        title={t('approvals.topups.closed')}
        message={t(`wallet.topup.states.${topup.closed_as}`)}
      />
    );
  return (
    <Banner
      tone={status === 'approved' ? 'success' : 'danger'}
      title={t(`approvals.topups.${status}`)}
      message={reason ?? undefined}
    />
  );
}

export function TopupReviewScreen({
  navigation,
  route,
}: RouteProps<'TopupReview'>) {
  const {t} = useTranslation();
  const profile = useProfile();
  const request = useLiveDocument(getTopupSource(route.params.topupId));
  const footer =
    request.data?.status === 'pending' &&
    isTopupApprover(profile, request.data) ? (
      <TopupDecision topup={request.data} />
    ) : (
      <Button title={t('common.done')} onPress={navigation.goBack} />
    );
  return (
    <AppScreen
      title={t('approvals.topups.title')}
      footer={request.data && footer}>
      <QueryView query={request}>
        {topup =>
          topup && (
            <>
              <TopupStatusBanner topup={topup} />
              <TopupDetails topup={topup} />
            </>
          )
        }
      </QueryView>
    </AppScreen>
  );
}
