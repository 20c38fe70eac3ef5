import {useTranslation} from 'react-i18next';

import {useLiveDocument} from '@api/useLive';
import {Banner, Button} from '@components/ui';
import type {TopupRequest} from '@contract';
import {AppScreen} from '@shared/layout/AppScreen';
import {QueryView} from '@shared/layout/QueryView';
import type {RouteProps} from '@shared/routes';

import {getReviewedTopupSource} from '../../data/review.sources';
import {TopupDecision} from '../components/TopupDecision';
import {TopupDetails} from '../components/TopupDetails';

function TopupStatusBanner({topup}: {topup: TopupRequest}) {
  const {t} = useTranslation();
  const {status, mode, reason} = topup;
  if (status === 'pending')
    return (
      <Banner tone="pending" message={t(`approvals.topups.check.${mode}`)} />
    );
  if (topup.closed_as)
    return <Banner tone="neutral" title={t('approvals.topups.closed')} />;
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
  const request = useLiveDocument(getReviewedTopupSource(route.params.topupId));
  const footer =
    request.data?.status === 'pending' ? (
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
