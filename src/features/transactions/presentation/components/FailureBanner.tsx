import {useTranslation} from 'react-i18next';

import {Banner} from '@components/ui';
import type {Transaction} from '@contract';
import {useSavedHistoryStore} from '@shared/activity/saved-history.store';

import {selectMismatchAdvice} from '../../domain/mismatch-advice';
import {useBiometricAlternatives} from '../hooks/useBiometricAlternatives';

function RejectedScanBanner({
  transaction,
  message,
}: {
  transaction: Transaction;
  message: string;
}) {
  const alternatives = useBiometricAlternatives(transaction);
  return <Banner tone="danger" message={message} actions={alternatives} />;
}

interface FailureBannerProps {
  transaction: Transaction;
  /** Whether checkout opened this receipt above the form that sent `transaction`. */
  isFormOpen?: boolean;
}

/** Why `transaction` failed, and what to try next. It renders nothing without a failure. */
export function FailureBanner({transaction, isFormOpen}: FailureBannerProps) {
  const {t} = useTranslation();
  const history = useSavedHistoryStore(state => state.transactions);
  if (!transaction.failure) return null;

  const {reason, code} = transaction.failure;
  const isMismatch = reason === 'fingerprint_mismatch';
  const advice = isMismatch
    ? selectMismatchAdvice(transaction, history)
    : 'first';
  const adviceText =
    advice === 'first'
      ? t(`receipt.failures.${reason}`)
      : t(`aeps.mismatch.${advice}`);
  const message = code
    ? `${adviceText} (${t('receipt.bankCode', {code})})`
    : adviceText;

  if (isFormOpen && (isMismatch || reason === 'biometrics_locked'))
    return <RejectedScanBanner transaction={transaction} message={message} />;
  return <Banner tone="danger" message={message} />;
}
