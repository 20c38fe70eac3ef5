import {useState} from 'react';

import type {DocumentSource} from '@api/sources';
import {useLiveDocument} from '@api/useLive';

/** `unknown`: the reply was lost. `not_received`: after that, the server has no record so far. */
export type LostReplyStatus = 'unknown' | 'not_received';

/** Watches the record that a request creates, once its reply is lost or while `isWaiting`. */
export function useLostReply<Data>(
  source: DocumentSource<Data>,
  isWaiting = false,
) {
  const [lostAt, setLostAt] = useState<number | null>(null);
  const stored = useLiveDocument(lostAt !== null || isWaiting ? source : null);

  const getStatus = (): LostReplyStatus | null => {
    if (lostAt === null) return null;
    // A snapshot from before the loss proves nothing: the request may have arrived since.
    const isCurrent = stored.dataUpdatedAt >= lostAt && !stored.error;
    return isCurrent && stored.data === null ? 'not_received' : 'unknown';
  };

  return {
    record: stored.data,
    /** `null` if no reply was lost. */
    status: getStatus(),
    recordLoss() {
      setLostAt(Date.now());
      stored.refetch();
    },
  };
}
