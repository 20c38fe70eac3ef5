import {useRef} from 'react';

import {generateClientRef} from '@shared/checkout/client-ref';
import {uploadOptionalPhoto} from '@shared/photos/upload-photo';

interface MessageRefs {
  client_ref: string;
  image_url: string | null;
}

/**
 * Uploads a draft's photo, then calls `send`. A retry of an unchanged draft reuses
 * its `client_ref`; an edited draft gets a new one, so the edit is not lost.
 */
export function useMessageSender() {
  const lastAttemptRef = useRef<{key: string; clientRef: string}>(null);

  return async function sendDraft<Result>(
    {photo, ...fields}: {photo: string},
    send: (refs: MessageRefs) => Promise<Result>,
  ): Promise<Result> {
    const image_url = await uploadOptionalPhoto('ticket', photo);
    const key = JSON.stringify([fields, image_url]);
    if (lastAttemptRef.current?.key !== key)
      lastAttemptRef.current = {key, clientRef: generateClientRef()};

    const result = await send({
      client_ref: lastAttemptRef.current.clientRef,
      image_url,
    });
    lastAttemptRef.current = null;
    return result;
  };
}
