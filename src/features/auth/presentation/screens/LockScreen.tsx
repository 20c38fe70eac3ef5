import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Keyboard, View} from 'react-native';

import {getRefusalDetails, RequestError} from '@api/errors';
import {useIsOnline} from '@api/online';
import {Banner} from '@components/ui';
import {SLOW_CALL_MS} from '@config/app.config';
import {useBackButton} from '@utils/useBackButton';
import {useHasLasted} from '@utils/useHasLasted';

import {LockedHistory} from '../components/LockedHistory';
import {PinFrame} from '../components/PinFrame';
import {VerifyPinPrompt} from '../components/VerifyPinPrompt';
import {useLiveProfile} from '../hooks/useLiveProfile';
import {usePinCheck} from '../hooks/usePinCheck';

function isConnectionError(error: unknown): boolean {
  return error instanceof RequestError && error.kind !== 'refused';
}

/** Asks for the PIN. While the server does not answer, it also shows the saved history. */
export function LockScreen() {
  const {t} = useTranslation();
  // Back must not reach the screens under the lock.
  useBackButton(BackHandler.exitApp);
  useEffect(() => Keyboard.dismiss(), []);
  const isOnline = useIsOnline();
  const pinCheck = usePinCheck();
  const profile = useLiveProfile();
  const [shownAt] = useState(Date.now);

  // The rules deny the profile of a PIN-locked account, which is also an answer.
  const hasServerAnswered =
    profile.dataUpdatedAt >= shownAt ||
    getRefusalDetails(profile.error) !== undefined;
  const isWaiting = pinCheck.isPending || !hasServerAnswered;
  const isServerSilent =
    useHasLasted(isWaiting, SLOW_CALL_MS) ||
    [pinCheck.error, profile.error].some(isConnectionError);

  return (
    <View testID="lock" className="absolute inset-0">
      <PinFrame below={isServerSilent && <LockedHistory />}>
        {isOnline ? (
          <VerifyPinPrompt
            pinCheck={pinCheck}
            hint={isServerSilent ? t('auth.noAnswer') : undefined}
          />
        ) : (
          <Banner
            tone="pending"
            title={t('auth.offlineLockTitle')}
            message={t('auth.offlineLockMessage')}
          />
        )}
      </PinFrame>
    </View>
  );
}
