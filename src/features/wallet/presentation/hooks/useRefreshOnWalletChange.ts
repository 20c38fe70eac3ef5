import {useEffect, useRef} from 'react';

import {refreshPagedLists} from '@api/usePagedList';
import {useWallet} from '@shared/business/useWallet';

/** Paged lists are not live. Every ledger entry and every opened or closed request changes the wallet, which is. */
export function useRefreshOnWalletChange(): void {
  const updatedAt = useWallet().data?.updated_at;
  const previousUpdatedAtRef = useRef(updatedAt);
  useEffect(() => {
    if (previousUpdatedAtRef.current !== updatedAt) refreshPagedLists();
    previousUpdatedAtRef.current = updatedAt;
  }, [updatedAt]);
}
