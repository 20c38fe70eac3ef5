import {getFunctions, httpsCallableFromURL} from 'firebase/functions';

import {
  buildCallData,
  type CallInput,
  type CallName,
  type CallResult,
  getCallTimeoutSeconds,
  getFunctionName,
  type RefusalDetails,
  SECOND_MS,
} from '@contract';
import {useSessionStore} from '@store/session.store';

import {RequestError} from './errors';
import {getCallableUrl} from './firebase';
import {assertOnline} from './online';
import {queryClient} from './query-client';
import {endSession} from './sign-out';

/** The app waits this much longer than the call may run. */
const TIMEOUT_MARGIN_SECONDS = 10;

async function applyRefusalToSession({
  reason,
  locked_until,
}: RefusalDetails): Promise<void> {
  const {userId, isRenewing} = useSessionStore.getState();
  if (!userId) return;
  if (reason === 'locked')
    useSessionStore.setState({
      isLocked: true,
      lockedUntil: Number(locked_until),
    });
  if (reason === 'pin_required')
    useSessionStore.setState({isPinVerified: false});
  void queryClient.invalidateQueries({
    predicate: query => query.meta?.reloadOnRefusal === reason,
  });
  if (reason === 'account_disabled') await endSession(reason);
  if (reason === 'session_ended' && !isRenewing) await endSession(reason);
}

/** Calls a Cloud Function once. Rejects with a `RequestError`. */
export async function callFunction<Name extends CallName>(
  name: Name,
  input: CallInput<Name>,
): Promise<CallResult<Name>> {
  assertOnline();
  const callable = httpsCallableFromURL<unknown, CallResult<Name>>(
    getFunctions(),
    getCallableUrl(getFunctionName(name)),
    {
      timeout:
        (getCallTimeoutSeconds(name) + TIMEOUT_MARGIN_SECONDS) * SECOND_MS,
    },
  );
  try {
    return (await callable(buildCallData(name, input))).data;
  } catch (error) {
    const {details} = error as {details?: RefusalDetails};
    if (!details?.reason) throw new RequestError('unreachable');
    await applyRefusalToSession(details);
    throw new RequestError('refused', details);
  }
}
