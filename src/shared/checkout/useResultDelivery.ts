import {useEffect} from 'react';
import {AppState} from 'react-native';

import {SECOND_MS, type Transaction} from '@contract';
import {queueCashReport} from '@shared/cash/cash-reports.store';
import {useAppNavigation} from '@shared/routes';
import {useSessionStore} from '@store/session.store';

import {
  changeReferenceStatus,
  isReferenceDelivered,
  removeReference,
} from './references.store';

const VISIBILITY_CHECK_INTERVAL_MS = 2 * SECOND_MS;

function confirmSeen(result: Transaction): void {
  if (!isReferenceDelivered(result.client_ref)) return;
  queueCashReport(result);
  removeReference(result.client_ref);
}

/**
 * For the receipt that ends a checkout: replaces its saved reference with a cash report once
 * the agent has seen or closed it. A result can arrive in the background or under the lock; if
 * the app is killed or signed out there, the cash stays unknown and the agent is asked.
 */
export function useResultDelivery(result: Transaction | undefined): void {
  const navigation = useAppNavigation();

  useEffect(() => {
    if (!result) return;
    return navigation.addListener('beforeRemove', () => confirmSeen(result));
  }, [result, navigation]);

  useEffect(() => {
    if (!result) return;
    const timer = setInterval(() => {
      const isVisible =
        AppState.currentState === 'active' &&
        !useSessionStore.getState().isLocked;
      if (isVisible) confirmSeen(result);
    }, VISIBILITY_CHECK_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      changeReferenceStatus(result.client_ref, {
        from: 'delivered',
        to: 'unresolved',
      });
    };
  }, [result]);
}
