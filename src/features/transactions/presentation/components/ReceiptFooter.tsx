import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, type ButtonProps, Columns} from '@components/ui';
import {getWalletEffect, type TransactionResult} from '@contract';
import {useAppNavigation} from '@shared/routes';

import {NextCustomerButton} from './NextCustomerButton';

/** The label of the button that returns to the form, which checkout keeps in these cases only. */
function getReturnTitleKey({
  transaction: {service, status},
  account,
}: TransactionResult) {
  if (status === 'failed')
    return service.startsWith('aeps_') ? 'receipt.scanAgain' : 'common.retry';
  if (getWalletEffect(service) !== 'none') return null;
  return account ? 'receipt.sameCustomer' : 'receipt.scanAgain';
}

/** The footer of the receipt that ends a checkout, while its cash needs no answer. */
export function CheckoutFooter({result}: {result: TransactionResult}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const returnTitleKey = getReturnTitleKey(result);
  return (
    <>
      {returnTitleKey && (
        <Button title={t(returnTitleKey)} onPress={navigation.goBack} />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          className="flex-auto"
          variant="secondary"
          title={t('common.done')}
          onPress={navigation.popToTop}
        />
        <NextCustomerButton
          service={result.transaction.service}
          variant={returnTitleKey ? 'secondary' : 'primary'}
        />
      </View>
    </>
  );
}

interface AnswerFooterProps {
  answers: ButtonProps[];
  /** Leaves the cash unfinished. */
  onCustomerLeft?(): void;
}

export function AnswerFooter({answers, onCustomerLeft}: AnswerFooterProps) {
  const {t} = useTranslation();
  const isQuestion = answers.length > 1;
  return (
    <Columns>
      {onCustomerLeft && !isQuestion && (
        <Button
          className="flex-1"
          variant="secondary"
          title={t('cash.customerLeft')}
          onPress={onCustomerLeft}
        />
      )}
      {answers.map(answer => (
        <Button
          key={answer.title}
          className="flex-1"
          variant={isQuestion ? 'secondary' : 'primary'}
          {...answer}
        />
      ))}
    </Columns>
  );
}
