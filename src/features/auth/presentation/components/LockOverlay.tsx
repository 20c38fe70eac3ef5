import type {ReactNode} from 'react';
import {BackHandler, View} from 'react-native';

import {useIsOnline} from '@api/online';
import {useSessionStore} from '@store/session.store';
import {useBackButton} from '@utils/useBackButton';

import {useIdleLock} from '../hooks/useIdleLock';
import {OfflineLockScreen} from '../screens/OfflineLockScreen';
import {PinFrame} from './PinFrame';
import {VerifyPinPrompt} from './VerifyPinPrompt';

function LockScreen() {
  // Back must not reach the screens under the lock.
  useBackButton(BackHandler.exitApp);
  const isOnline = useIsOnline();
  return (
    <View testID="lock" className="absolute inset-0">
      {isOnline ? (
        <PinFrame>
          <VerifyPinPrompt />
        </PinFrame>
      ) : (
        <OfflineLockScreen />
      )}
    </View>
  );
}

/** Covers `children` while locked without unmounting them, so a half-filled form survives. */
export function LockOverlay({children}: {children: ReactNode}) {
  const isLocked = useSessionStore(state => state.isLocked);
  const {recordTouch} = useIdleLock();
  return (
    <View className="flex-1" onStartShouldSetResponderCapture={recordTouch}>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        className="flex-1"
        style={{pointerEvents: isLocked ? 'none' : 'auto'}}>
        {children}
      </View>
      {isLocked && <LockScreen />}
    </View>
  );
}
