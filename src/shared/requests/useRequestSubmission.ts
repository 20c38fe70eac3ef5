import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';

import {RequestError} from '@api/errors';
import type {DocumentSource} from '@api/sources';
import {useProfile} from '@providers/profile.context';
import {useClientRef} from '@shared/checkout/client-ref';
import {useLostReply} from '@shared/checkout/useLostReply';

interface RequestSubmissionOptions {
  /** The document that a request with `clientRef` creates. */
  getSource(userId: string, clientRef: string): DocumentSource<{id: string}>;
  onCreated(requestId: string): void;
}

/** `reference_reused` means that an earlier attempt, with other details, arrived after all. */
function mayHaveCreatedRequest(error: unknown): boolean {
  return (
    error instanceof RequestError &&
    (error.kind === 'unreachable' ||
      error.refusal?.reason === 'reference_reused')
  );
}

/**
 * Sends a top-up or payout request. Every attempt has the same `client_ref`, so a form
 * creates at most one. After a lost reply it watches for the record, and never resends by itself.
 */
export function useRequestSubmission({
  getSource,
  onCreated,
}: RequestSubmissionOptions) {
  const clientRef = useClientRef();
  const userId = useProfile().id;
  const isFocused = useIsFocused();
  const [repliedId, setRepliedId] = useState<string>();
  const lostReply = useLostReply(getSource(userId, clientRef));

  const requestId = repliedId ?? lostReply.record?.id;
  const reportCreation = useEffectEvent(onCreated);
  useEffect(() => {
    if (requestId && isFocused) reportCreation(requestId);
  }, [requestId, isFocused]);

  return {
    lostReplyStatus: lostReply.status,
    /** Rejects only if this attempt certainly created nothing. */
    async send(createRequest: (clientRef: string) => Promise<{id: string}>) {
      try {
        setRepliedId((await createRequest(clientRef)).id);
      } catch (error) {
        if (!mayHaveCreatedRequest(error)) throw error;
        lostReply.recordLoss();
      }
    },
  };
}
