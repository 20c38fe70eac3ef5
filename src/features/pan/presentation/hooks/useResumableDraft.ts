import {useEffect} from 'react';

import {useLiveTransaction} from '@shared/activity/useActivity';

import {
  clearPanDraft,
  type PanDraft,
  usePanDraftStore,
} from '../../data/pan-draft.store';

/**
 * The saved draft, unless sending it again could charge twice. A submitted draft
 * is offered again only if its transaction failed or does not exist.
 */
export function useResumableDraft(): PanDraft | null {
  const draft = usePanDraftStore(state => state.draft);
  const transaction = useLiveTransaction(draft?.transactionId ?? null).data;
  const status = transaction?.status;

  useEffect(() => {
    if (status === 'success') clearPanDraft();
  }, [status]);

  const isUnsent = !draft?.transactionId || transaction === null;
  return isUnsent || status === 'failed' || status === 'reversed'
    ? draft
    : null;
}
