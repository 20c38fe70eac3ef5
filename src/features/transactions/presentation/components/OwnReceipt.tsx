import {useTranslation} from 'react-i18next';

import {Button} from '@components/ui';
import {
  getWalletEffect,
  type Transaction,
  type TransactionResult,
} from '@contract';
import {useCashActions} from '@shared/cash/useCashActions';
import type {CustomerVisit} from '@shared/checkout/visit';
import {AppScreen} from '@shared/layout/AppScreen';
import {CallSenderButton} from '@shared/receipt/CallSenderButton';
import {useAppNavigation} from '@shared/routes';

import {CashOutcome} from './CashOutcome';
import {EnquiryOutcome} from './EnquiryOutcome';
import {ReceiptDetails} from './ReceiptDetails';
import {AnswerFooter, CheckoutFooter} from './ReceiptFooter';
import {SendMoreSection} from './SendMoreSection';
import {UnsavedAccountBanner} from './UnsavedAccountBanner';

interface OwnReceiptProps {
  transaction: Transaction;
  /** The result with which checkout opened this receipt; `null` for any other receipt. */
  checkoutResult: TransactionResult | null;
  visit: CustomerVisit | undefined;
  savesAccount: boolean | undefined;
}

/** The receipt as its agent sees it, with the cash and the buttons that record it. */
export function OwnReceipt({
  transaction,
  checkoutResult,
  visit,
  savesAccount,
}: OwnReceiptProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const cashActions = useCashActions(transaction);
  const isEnquiry = getWalletEffect(transaction.service) === 'none';
  const isFresh = checkoutResult !== null;
  const account = checkoutResult?.account;

  const helpButton = (
    <Button
      variant="link"
      title={t('support.getHelp')}
      onPress={() =>
        navigation.navigate('NewTicket', {transactionId: transaction.id})
      }
    />
  );
  const footer =
    cashActions.answers.length > 0 ? (
      <AnswerFooter
        answers={cashActions.answers}
        onCustomerLeft={isFresh ? navigation.popToTop : undefined}
      />
    ) : (
      checkoutResult && <CheckoutFooter result={checkoutResult} />
    );

  return (
    <AppScreen
      title={t('receipt.title')}
      headerAction={helpButton}
      footer={footer}>
      {isEnquiry && isFresh && (
        <EnquiryOutcome transaction={transaction} account={account} />
      )}
      {!isEnquiry && (
        <CashOutcome
          transaction={transaction}
          counterStatus={checkoutResult?.transaction.status}
          cashActions={cashActions}
        />
      )}
      {savesAccount && <UnsavedAccountBanner transaction={transaction} />}
      {visit && <SendMoreSection visit={visit} />}
      {(!isFresh || cashActions.answers.length > 0) && (
        <CallSenderButton transaction={transaction} />
      )}
      <ReceiptDetails
        transaction={transaction}
        isFresh={isFresh}
        isFormOpen={checkoutResult?.transaction.status === 'failed'}
        account={account}
      />
    </AppScreen>
  );
}
