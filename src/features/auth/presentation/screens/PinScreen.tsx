import {useTranslation} from 'react-i18next';

import {useCallQuery} from '@api/useCall';
import {Banner} from '@components/ui';
import {QueryView} from '@shared/layout/QueryView';
import {useSessionStore} from '@store/session.store';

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
  const {t} = useTranslation();
  const isPasswordNew = useSessionStore(
    state => state.changedSecret === 'password' && !state.isResetUnconfirmed,
  );
  const hasPin = useCallQuery('getPinStatus', {}).data?.has_pin ?? false;
  return (
    <PinFrame canResetPin={hasPin}>
      {isPasswordNew && (
        <Banner tone="success" message={t('identity.passwordSet')} />
      )}
      <PinStep />
    </PinFrame>
  );
}
