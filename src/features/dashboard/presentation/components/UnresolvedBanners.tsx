import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {Banner} from '@components/ui';
import {formatRupees, SECOND_MS, getWalletEffect} from '@contract';
import {useUnfinished} from '@shared/cash/useUnfinished';
import {
  changeReferenceStatus,
  removeReference,
  type SavedReference,
  useSavedReferences,
} from '@shared/checkout/references.store';

const RETRY_INTERVAL_MS = 10 * SECOND_MS;

async function resolveReference(clientRef: string): Promise<null> {
  const {transaction} = await callFunction('resolveReference', {
    client_ref: clientRef,
  });
  if (!transaction)
    changeReferenceStatus(clientRef, {from: 'unresolved', to: 'cancelled'});
  else if (transaction.acknowledged_at !== null) removeReference(clientRef);
  // No phone has shown this result, so only the migration can have settled its cash.
  else if (!transaction.needs_follow_up)
    await callFunction('reportCash', {
      transaction_id: transaction.id,
      status: null,
    });
  return null;
}

function UnresolvedBanner({
  clientRef,
  service,
  totalPaise,
  status,
}: SavedReference) {
  const {t} = useTranslation();
  useQuery({
    queryKey: ['resolveReference', clientRef],
    queryFn: () => resolveReference(clientRef),
    enabled: status === 'unresolved',
    refetchInterval: RETRY_INTERVAL_MS,
  });

  // The listener can lag behind the call, so this banner stays until Unfinished lists it.
  const isListed = useUnfinished().data?.some(
    ({client_ref}) => client_ref === clientRef,
  );
  useEffect(() => {
    if (isListed && status === 'unresolved') removeReference(clientRef);
  }, [isListed, status, clientRef]);
  if (isListed) return null;

  const values = {
    amount: formatRupees(totalPaise),
    service: t(`services.${service}`),
  };
  if (status !== 'cancelled') {
    return (
      <Banner
        tone="pending"
        title={t('dashboard.followUp.checking', values)}
        message={t('dashboard.followUp.checkingMessage', values)}
      />
    );
  }
  return (
    <Banner
      tone="danger"
      title={t('dashboard.followUp.notSent', values)}
      message={t(
        getWalletEffect(service) === 'debit'
          ? 'dashboard.followUp.notSentDebit'
          : 'dashboard.followUp.notSentCredit',
        values,
      )}
      actions={[
        {
          title: t('cash.answers.seen'),
          onPress: () => removeReference(clientRef),
        },
      ]}
    />
  );
}

/** Looks up each request whose reply was lost, and reports it. It never resends one. */
export function UnresolvedBanners() {
  const references = useSavedReferences().filter(
    ({status}) => status !== 'delivered',
  );
  return references.map(reference => (
    <UnresolvedBanner key={reference.clientRef} {...reference} />
  ));
}
