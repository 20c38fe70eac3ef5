import {useState} from 'react';

import {useCallQuery} from '@api/useCall';
import {MINUTE_MS, type RechargeCatalogue} from '@contract';

/**
 * The operator and circle of `mobile`: the agent's choice, or else the partner's
 * detection. The detection is keyed by `mobile` and never copied into state, so a
 * late reply can neither replace a choice nor apply to another number.
 */
export function useOperatorSelection(
  mobile: string | undefined,
  {operators, circles}: RechargeCatalogue,
) {
  const [chosenOperatorId, chooseOperator] = useState<string>();
  const [chosenCircleId, chooseCircle] = useState<string>();
  const [previousMobile, setPreviousMobile] = useState(mobile);
  if (mobile !== previousMobile) {
    setPreviousMobile(mobile);
    // A choice made before the number was complete is meant for this number, so it stays.
    if (previousMobile) {
      chooseOperator(undefined);
      chooseCircle(undefined);
    }
  }
  const query = useCallQuery(
    'detectOperator',
    mobile ? {number: mobile} : null,
    {
      staleTime: 5 * MINUTE_MS,
    },
  );
  const detection = query.data?.detection;
  const detectedOperator = operators.find(
    ({id}) => id === detection?.operator_id,
  );
  const circleId = chosenCircleId ?? detection?.circle_id;

  return {
    operator:
      operators.find(({id}) => id === chosenOperatorId) ?? detectedOperator,
    circle: circles.find(({id}) => id === circleId),
    chooseOperator,
    chooseCircle,
    detectedOperator,
    isDetecting: query.isLoading,
    hasDetectionFailed: query.isError || detection === null,
    isPostpaid: detection?.is_postpaid ?? false,
  };
}

export type OperatorSelection = ReturnType<typeof useOperatorSelection>;
