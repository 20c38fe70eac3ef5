import {maskSensitiveNumbers} from '@contract';
import {generateClientRef} from '@shared/checkout/client-ref';
import {uploadOptionalPhoto} from '@shared/photos/upload-photo';
import {createUserStore} from '@store/persisted.store';

interface MessageRefs {
  client_ref: string;
  image_url: string | null;
}

const NO_ATTEMPT = {content: '', clientRef: ''};

/** It is saved, because a draft can be resumed after a restart. */
const useLastAttemptStore = createUserStore('message-attempt', NO_ATTEMPT);

/**
 * Uploads a draft's photo, then calls `send`. A retry of an unchanged draft reuses
 * its `client_ref`; an edited draft gets a new one, so the edit is not lost.
 */
export async function sendDraft<Result>(
  {photo, ...fields}: {photo: string},
  send: (refs: MessageRefs) => Promise<Result>,
): Promise<Result> {
  const image_url = await uploadOptionalPhoto('ticket', photo);
  const texts = Object.values(fields).map(text =>
    maskSensitiveNumbers(String(text)),
  );
  const content = JSON.stringify([texts, image_url]);
  if (useLastAttemptStore.getState().content !== content)
    await useLastAttemptStore.setState({
      content,
      clientRef: generateClientRef(),
    });

  const result = await send({
    client_ref: useLastAttemptStore.getState().clientRef,
    image_url,
  });
  useLastAttemptStore.setState(NO_ATTEMPT);
  return result;
}
