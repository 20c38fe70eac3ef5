import {useTranslation} from 'react-i18next';

import {
  type CustomerAccountData,
  formatRupees,
  isFailedStatus,
  type Transaction,
} from '@contract';

import {OutcomeCard} from './OutcomeCard';

// Green always means that cash changes hands, so a finished enquiry is blue.
const TONES = {done: 'primary', failed: 'danger', missing: 'pending'} as const;

interface EnquiryOutcomeProps {
  transaction: Transaction;
  /** It is only in the call's own reply, so a lost or late result has none. */
  account?: CustomerAccountData | null;
}

export function EnquiryOutcome({transaction, account}: EnquiryOutcomeProps) {
  const {t} = useTranslation();
  if (account && account.balance_paise !== null) {
    return (
      <OutcomeCard
        tone={TONES.done}
        title={formatRupees(account.balance_paise)}
        message={t('receipt.enquiry.balance')}
      />
    );
  }
  let kind: keyof typeof TONES = account ? 'done' : 'missing';
  if (isFailedStatus(transaction.status)) kind = 'failed';
  return (
    <OutcomeCard
      tone={TONES[kind]}
      title={t(`receipt.enquiry.${kind}.title`)}
      message={t(`receipt.enquiry.${kind}.message`)}
    />
  );
}
