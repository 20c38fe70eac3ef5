import {useEffect, useEffectEvent} from 'react';

import {getRefusalDetails} from '@api/errors';

import type {CheckoutIntent} from './intent';

/** Leaves checkout for the step that a refusal names, if `intent` has an opener for it. */
export function useMissingStep(
  intent: CheckoutIntent,
  {error, hasLostReply}: {error: unknown; hasLostReply: boolean},
  onClose: () => void,
): void {
  // After a lost reply the first attempt may still run, so no second checkout may start.
  const refusal = hasLostReply ? undefined : getRefusalDetails(error);
  const openMissingStep = useEffectEvent(() => {
    const openStep = refusal && intent.findStepOpener?.(refusal);
    if (!openStep) return;
    onClose();
    openStep();
  });
  useEffect(() => openMissingStep(), [refusal]);
}
