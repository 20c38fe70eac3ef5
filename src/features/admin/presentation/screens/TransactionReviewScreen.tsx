import {useTranslation} from 'react-i18next';

import {Banner, Section} from '@components/ui';
import {AEPS_SERVICES, type Transaction} from '@contract';
import {ActivityRow} from '@shared/activity/ActivityRow';
import {useLiveTransaction} from '@shared/activity/useActivity';
import {AppScreen} from '@shared/layout/AppScreen';
import {QueryView} from '@shared/layout/QueryView';
import type {RouteProps} from '@shared/routes';

import {AepsEvidenceSection} from '../components/AepsEvidenceSection';
import {LinkedUserRow} from '../components/LinkedUserRow';
import {ReviewActions} from '../components/ReviewActions';
import {TransactionFactsCard} from '../components/TransactionFactsCard';

function ReviewBanner({transaction}: {transaction: Transaction}) {
  const {t} = useTranslation();
  const reason = transaction.review_reason;
  if (reason === null) return null;
  if (!transaction.in_review)
    return <Banner tone="success" message={t('admin.review.closed')} />;
  return (
    <Banner
      tone="pending"
      title={t(`admin.review.reasons.${reason}.title`)}
      message={t(`admin.review.reasons.${reason}.message`)}
    />
  );
}

export function TransactionReviewScreen({
  route,
}: RouteProps<'AdminTransaction'>) {
  const {t} = useTranslation();
  const live = useLiveTransaction(route.params.transactionId);
  return (
    <AppScreen title={t('admin.review.transaction')}>
      <QueryView query={live}>
        {transaction =>
          transaction && (
            <>
              <ActivityRow transaction={transaction} />
              <ReviewBanner transaction={transaction} />
              <ReviewActions transaction={transaction} />
              <Section title={t('admin.review.details')}>
                <TransactionFactsCard transaction={transaction} />
                <LinkedUserRow userId={transaction.user_id} />
              </Section>
              {AEPS_SERVICES.some(
                service => service === transaction.service,
              ) && <AepsEvidenceSection transactionId={transaction.id} />}
            </>
          )
        }
      </QueryView>
    </AppScreen>
  );
}
