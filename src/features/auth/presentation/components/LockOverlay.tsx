import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useSessionStore} from '@store/session.store';

import {useIdleLock} from '../hooks/useIdleLock';
import {LockScreen} from '../screens/LockScreen';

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
