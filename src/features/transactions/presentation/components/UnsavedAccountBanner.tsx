import {useTranslation} from 'react-i18next';

import {useCallQuery} from '@api/useCall';
import {Banner} from '@components/ui';
import {
  isFailedStatus,
  SAVED_ACCOUNT_SERVICES,
  type Transaction,
} from '@contract';

/**
 * Warns if the server did not save the account that `transaction` paid. It reads the
 * shop's list, because the payment succeeds either way and its reply can be lost.
 */
export function UnsavedAccountBanner({
  transaction,
}: {
  transaction: Transaction;
}) {
  const {t} = useTranslation();
  const service = SAVED_ACCOUNT_SERVICES.find(
    value => value === transaction.service,
  );
  // The server saves the account after the partner's first reply, unless that is a failure.
  const isSaveDue =
    transaction.status !== 'initiated' && !isFailedStatus(transaction.status);
  const {data} = useCallQuery(
    'listSavedAccounts',
    service && isSaveDue ? {service, query: ''} : null,
    {revision: transaction.id},
  );
  if (!data) return null;
  const isSaved = data.accounts.some(
    ({last_paid_at}) => last_paid_at === transaction.created_at,
  );
  if (isSaved) return null;
  return (
    <Banner
      tone="pending"
      title={t('savedAccounts.title')}
      message={t('savedAccounts.notSaved')}
    />
  );
}
