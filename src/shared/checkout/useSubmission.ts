import {useEffect, useEffectEvent, useRef, useState} from 'react';

import {RequestError} from '@api/errors';
import {SLOW_CALL_MS} from '@config/app.config';
import {
  getTransactionId,
  getWalletEffect,
  isOpenStatus,
  MINUTE_MS,
  type TransactionResult,
} from '@contract';
import {useProfile} from '@providers/profile.context';
import {getTransactionSource} from '@shared/activity/useActivity';

import {useClientRef} from './client-ref';
import {type CheckoutIntent, getIntentTotalPaise} from './intent';
import {
  changeReferenceStatus,
  removeReference,
  saveReference,
} from './references.store';
import {type LostReplyStatus, useLostReply} from './useLostReply';

export type SubmissionStatus =
  'idle' | 'sending' | 'slow' | 'refused' | LostReplyStatus;

/** If the result of a lost reply is found later than this, the customer may have left. */
const MAX_COUNTER_WAIT_MS = MINUTE_MS;

/** Leaves the reference for the Dashboard to resolve. */
function releaseReference(clientRef: string): void {
  changeReferenceStatus(clientRef, {from: 'active', to: 'unresolved'});
}

/**
 * Sends one intent under one `client_ref`, and calls `onResult` once its result is
 * known. The reference stays saved until then, so if the component unmounts or the
 * app is killed, the Dashboard resolves it. It never resends by itself.
 */
export function useSubmission(
  intent: CheckoutIntent,
  onResult: (result: TransactionResult, isLate: boolean) => void,
) {
  const clientRef = useClientRef();
  const userId = useProfile().id;
  const transactionId = getTransactionId(userId, clientRef);
  const movesMoney = getWalletEffect(intent.service) !== 'none';
  const [status, setStatus] = useState<SubmissionStatus>('idle');
  const [error, setError] = useState<unknown>(null);
  const attempt = useRef({
    isMounted: true,
    isInFlight: false,
    sentAt: 0,
  }).current;

  // An enquiry's account data is only in its reply, so a slow enquiry waits for that.
  const lostReply = useLostReply(
    getTransactionSource(transactionId),
    status === 'slow' && movesMoney,
  );
  const hasLostReply = lostReply.status !== null;
  const storedTransaction = lostReply.record;

  useEffect(() => {
    attempt.isMounted = true;
    return () => {
      attempt.isMounted = false;
      if (!attempt.isInFlight) releaseReference(clientRef);
    };
  }, [attempt, clientRef]);

  const deliverResult = (result: TransactionResult, isLate = false) => {
    changeReferenceStatus(clientRef, {from: 'active', to: 'delivered'});
    onResult(result, isLate);
  };

  const handleFailure = (failure: unknown) => {
    const isDefinite =
      failure instanceof RequestError && failure.kind !== 'unreachable';
    if (!isDefinite) {
      lostReply.recordLoss();
    } else if (!hasLostReply && attempt.isMounted) {
      removeReference(clientRef);
    }
    setError(isDefinite ? failure : null);
    setStatus(isDefinite ? 'refused' : 'unknown');
  };

  const submit = async (pin: string) => {
    if (attempt.isInFlight) return;
    attempt.isInFlight = true;
    attempt.sentAt = Date.now();
    setStatus('sending');
    const slowTimer = setTimeout(() => setStatus('slow'), SLOW_CALL_MS);
    try {
      if (movesMoney)
        await saveReference({
          clientRef,
          userId,
          service: intent.service,
          totalPaise: getIntentTotalPaise(intent),
          status: 'active',
        });
      const result = await intent.send({client_ref: clientRef, pin});
      if (attempt.isMounted) deliverResult(result);
    } catch (failure) {
      handleFailure(failure);
    } finally {
      clearTimeout(slowTimer);
      attempt.isInFlight = false;
      if (!attempt.isMounted) releaseReference(clientRef);
    }
  };

  const isSending = status === 'sending' || status === 'slow';
  const deliverStoredResult = useEffectEvent(deliverResult);
  useEffect(() => {
    if (
      !storedTransaction ||
      (isSending && isOpenStatus(storedTransaction.status))
    )
      return;
    const isLate = Date.now() - attempt.sentAt > MAX_COUNTER_WAIT_MS;
    deliverStoredResult({transaction: storedTransaction}, isLate);
  }, [attempt, storedTransaction, isSending]);

  return {
    status: status === 'unknown' ? (lostReply.status ?? status) : status,
    error,
    /** An earlier attempt may still arrive, even if the latest one was refused. */
    hasLostReply,
    submit,
    /** Returns to `idle` for another attempt with the same `client_ref`. */
    reset: () => setStatus('idle'),
  };
}
