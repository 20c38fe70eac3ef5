import {useTranslation} from 'react-i18next';

import {TextField} from '@components/form';
import {Button, Text} from '@components/ui';
import {formatRupees, toRupeesText} from '@contract';

import {
  type BillOrder,
  computeUnmatchedRemainder,
  getInitialPaise,
} from '../../domain/bill-order';
import type {BillAmountForm} from '../hooks/useBillPayment';

/** The amount with the rule that limits it. An exact amount has the rule only. */
export function BillAmountField({
  order,
  form,
}: {
  order: BillOrder;
  form: BillAmountForm;
}) {
  const {t} = useTranslation();
  const {bill, history} = order;
  const amountRule = bill?.amount_rule ?? 'any';
  const ruleText = t(`bills.amountRules.${amountRule}`);
  if (amountRule === 'exact') return <Text variant="small">{ruleText}</Text>;

  const remainderPaise = computeUnmatchedRemainder(order);
  return (
    <>
      <TextField
        autoFocus={
          !getInitialPaise(order) && history.unmatched_payments.length === 0
        }
        form={form}
        name="amount_paise"
        kind="amount"
        label={t('common.amount')}
        hint={
          history.remaining_paise === null ? ruleText : t('bills.remainderHint')
        }
      />
      {remainderPaise !== null && (
        <Button
          variant="link"
          title={t('bills.fillRemainder', {
            amount: formatRupees(remainderPaise),
          })}
          onPress={() =>
            form.setValue('amount_paise', toRupeesText(remainderPaise), {
              shouldValidate: true,
            })
          }
        />
      )}
    </>
  );
}
