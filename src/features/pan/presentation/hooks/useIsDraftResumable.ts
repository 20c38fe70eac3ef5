import {useEffect} from 'react';

import {useLiveTransaction} from '@shared/activity/useActivity';

import {deletePanDraft, type PanDraft} from '../../data/pan-drafts.store';

/**
 * False while sending the draft again could charge twice: a submitted draft is offered
 * only if its transaction failed or does not exist. A success deletes the draft.
 */
export function useIsDraftResumable({id, transactionId}: PanDraft): boolean {
  const transaction = useLiveTransaction(transactionId).data;
  const status = transaction?.status;

  useEffect(() => {
    if (status === 'success') deletePanDraft(id);
  }, [id, status]);

  const isUnsent = transactionId === null || transaction === null;
  return isUnsent || status === 'failed' || status === 'reversed';
}
