import {useEffect, useEffectEvent} from 'react';

import type {CheckoutIntent} from './intent';
import {findMissingStep} from './missing-step';

/** Leaves checkout for the step that a refusal names, if `intent` has an opener for it. */
export function useMissingStep(
  intent: CheckoutIntent,
  {error, hasLostReply}: {error: unknown; hasLostReply: boolean},
  onClose: () => void,
): void {
  // After a lost reply the first attempt may still run, so no second checkout may start.
  const step = hasLostReply ? null : findMissingStep(error);
  const openMissingStep = useEffectEvent(() => {
    const openStep = step && intent.stepOpeners?.[step];
    if (!openStep) return;
    onClose();
    openStep();
  });
  useEffect(() => openMissingStep(), [step]);
}
