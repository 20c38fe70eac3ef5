import {useEffect, useRef} from 'react';
import {AppState} from 'react-native';

import {
  describeSpokenResult,
  getConfirmedStatus,
  type Language,
  type Transaction,
} from '@contract';
import {useReceiptPreferencesStore} from '@shared/receipt/receipt-preferences.store';
import {useAppNavigation} from '@shared/routes';
import {useSessionStore} from '@store/session.store';

import {useSpeech} from './useSpeech';

/**
 * While `isCustomerPresent`, speaks each status of `transaction` once. A status that
 * arrives while the receipt is hidden is not spoken later, when the customer may have left.
 */
export function useResultAnnouncement(
  transaction: Transaction,
  language: Language,
  isCustomerPresent: boolean,
): void {
  const navigation = useAppNavigation();
  const {speak} = useSpeech();
  const lastResultKeyRef = useRef<string>(null);

  useEffect(() => {
    const resultKey = `${transaction.id}/${getConfirmedStatus(transaction)}`;
    if (resultKey === lastResultKeyRef.current) return;
    lastResultKeyRef.current = resultKey;

    const {isSpeechEnabled} = useReceiptPreferencesStore.getState();
    const isVisible =
      navigation.isFocused() &&
      AppState.currentState === 'active' &&
      !useSessionStore.getState().isLocked;
    if (isCustomerPresent && isSpeechEnabled && isVisible)
      speak({text: describeSpokenResult(transaction, language), language});
  }, [transaction, language, isCustomerPresent, navigation, speak]);
}
