import {useEffect} from 'react';
import {AppState} from 'react-native';

import {SECOND_MS} from '@contract';
import {useAppNavigation} from '@shared/routes';
import {useSessionStore} from '@store/session.store';

import {
  changeReferenceStatus,
  removeDeliveredReference,
} from './references.store';

const VISIBILITY_CHECK_INTERVAL_MS = 2 * SECOND_MS;

/**
 * For the receipt that ends a checkout: removes its saved reference once the agent
 * has seen or closed it. A result can arrive in the background or under the lock; if
 * the app is killed or signed out there, the Dashboard reports the result instead.
 */
export function useResultDelivery(clientRef: string | undefined): void {
  const navigation = useAppNavigation();

  useEffect(() => {
    if (!clientRef) return;
    return navigation.addListener('beforeRemove', () =>
      removeDeliveredReference(clientRef),
    );
  }, [clientRef, navigation]);

  useEffect(() => {
    if (!clientRef) return;
    const timer = setInterval(() => {
      const isVisible =
        AppState.currentState === 'active' &&
        !useSessionStore.getState().isLocked;
      if (isVisible) removeDeliveredReference(clientRef);
    }, VISIBILITY_CHECK_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      changeReferenceStatus(clientRef, {from: 'delivered', to: 'unresolved'});
    };
  }, [clientRef]);
}
