import {useCallQuery} from '@api/useCall';
import {QueryView} from '@shared/layout/QueryView';

import {PinFrame} from '../components/PinFrame';
import {SetPinPrompt} from '../components/SetPinPrompt';
import {VerifyPinPrompt} from '../components/VerifyPinPrompt';
import {usePinCheck} from '../hooks/usePinCheck';

/** Remounts after an account lock or a PIN reset, which refetches the status. */
function PinStep() {
  const pinStatus = useCallQuery('getPinStatus', {});
  const pinCheck = usePinCheck();
  return (
    <QueryView query={pinStatus}>
      {({has_pin}) =>
        has_pin ? <VerifyPinPrompt pinCheck={pinCheck} /> : <SetPinPrompt />
      }
    </QueryView>
  );
}

/** The second step of sign-in. */
export function PinScreen() {
  const hasPin = useCallQuery('getPinStatus', {}).data?.has_pin ?? false;
  return (
    <PinFrame canResetPin={hasPin}>
      <PinStep />
    </PinFrame>
  );
}
