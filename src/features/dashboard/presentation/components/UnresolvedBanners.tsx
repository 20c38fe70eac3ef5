import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {Banner} from '@components/ui';
import {formatRupees, SECOND_MS, WALLET_EFFECT} from '@contract';
import {
  removeReference,
  type SavedReference,
  setReferenceStatus,
  useReferencesStore,
} from '@shared/checkout/references.store';

const RETRY_INTERVAL_MS = 10 * SECOND_MS;

/** If the transaction exists, the server flags it and `FollowUpBanners` shows it from then on. */
async function resolveReference(clientRef: string): Promise<null> {
  const {transaction} = await callFunction('resolveReference', {
    client_ref: clientRef,
  });
  if (transaction) removeReference(clientRef);
  else setReferenceStatus(clientRef, 'cancelled');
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
        WALLET_EFFECT[service] === 'debit'
          ? 'dashboard.followUp.notSentDebit'
          : 'dashboard.followUp.notSentCredit',
        values,
      )}
      actions={[
        {
          title: t('receipt.markSeen'),
          onPress: () => removeReference(clientRef),
        },
      ]}
    />
  );
}

/** Looks up each request whose reply was lost, and reports it. It never resends one. */
export function UnresolvedBanners() {
  const references = useReferencesStore(state => state.references);
  return references.map(reference => (
    <UnresolvedBanner key={reference.clientRef} {...reference} />
  ));
}
