import {callFunction} from '@api/call';
import {RequestError} from '@api/errors';
import {
  type CallInput,
  type CardAnswer,
  isOpenStatus,
  type TransactionResult,
} from '@contract';
import type {ReaderSession} from '@services/card-reader/reader-session';

/** The bank may already have debited the customer, so every failure here is an unknown outcome. */
async function sendCardAnswer(
  clientRef: string,
  answer: CardAnswer,
): Promise<TransactionResult> {
  try {
    return await callFunction('finishMatmTxn', {
      client_ref: clientRef,
      card_answer: answer,
    });
  } catch {
    throw new RequestError('unreachable');
  }
}

/** Resolves with `null` if the reply was lost. */
async function requestAuthorization(input: CallInput<'matmTxn'>) {
  try {
    return await callFunction('matmTxn', input);
  } catch (error) {
    if (error instanceof RequestError && error.kind === 'unreachable')
      return null;
    throw error;
  }
}

/**
 * Authorises the withdrawal, asks the card for its final answer, and reports that.
 * Without the bank's approval the card cannot answer, so the withdrawal is reversed at once.
 */
export async function sendWithdrawal(
  session: ReaderSession,
  input: CallInput<'matmTxn'>,
): Promise<TransactionResult> {
  const authorization = await requestAuthorization(input);
  if (authorization && !isOpenStatus(authorization.transaction.status))
    return {transaction: authorization.transaction};

  // A swiped card's approval is an empty string.
  const issuerResponse = authorization?.issuer_response ?? null;
  const answer =
    issuerResponse === null
      ? 'interrupted'
      : await session.requestCardAnswer(issuerResponse);
  return sendCardAnswer(input.client_ref, answer);
}
