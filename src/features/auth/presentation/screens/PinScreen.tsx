import {useCallQuery} from '@api/useCall';
import {QueryView} from '@shared/layout/QueryView';

import {PinFrame} from '../components/PinFrame';
import {SetPinPrompt} from '../components/SetPinPrompt';
import {VerifyPinPrompt} from '../components/VerifyPinPrompt';

function PinStep() {
  const pinStatus = useCallQuery('getPinStatus', {});
  return (
    <QueryView query={pinStatus}>
      {({has_pin}) => (has_pin ? <VerifyPinPrompt /> : <SetPinPrompt />)}
    </QueryView>
  );
}

/** The second step of sign-in. */
export function PinScreen() {
  return (
    <PinFrame>
      <PinStep />
    </PinFrame>
  );
}
