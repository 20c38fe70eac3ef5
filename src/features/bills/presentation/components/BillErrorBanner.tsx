import {useTranslation} from 'react-i18next';

import {getRefusalDetails} from '@api/errors';
import {Banner} from '@components/ui';
import {describeError} from '@shared/errors/describeError';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {useLanguage} from '@store/preferences.store';

import {describePayment} from '../describe-payment';

/** An `ErrorBanner` that also names the last payment, if the refusal carries one. */
export function BillErrorBanner({error}: {error: unknown}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const refusal = getRefusalDetails(error);
  if (!refusal?.last_paid_at) return <ErrorBanner error={error} />;

  const payment = {
    amount_paise: Number(refusal.last_paid_paise),
    paid_at: Number(refusal.last_paid_at),
  };
  return (
    <Banner
      tone="danger"
      title={t('bills.paidOn', describePayment(payment, language))}
      message={describeError(error)}
    />
  );
}
