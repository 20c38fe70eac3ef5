import {
  type EnrolmentStep,
  isBlockedByEnrolment,
  type Service,
} from '@contract';

import {useCapabilities} from './useCapabilities';

/** The one-time step that the agent must complete before using `service`, if any. */
export function useEnrolmentStep(service: Service): EnrolmentStep | null {
  const step = useCapabilities()?.enrolment_step;
  return step && isBlockedByEnrolment(service, step) ? step : null;
}
