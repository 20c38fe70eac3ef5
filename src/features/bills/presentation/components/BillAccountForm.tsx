import {useTranslation} from 'react-i18next';

import {TextField} from '@components/form';
import {Banner, Button, Text} from '@components/ui';
import type {Biller} from '@contract';
import {useBillSystem} from '@shared/bill-system/useBillSystem';

import {useBillAccountForm} from '../hooks/useBillAccountForm';
import {BillerFields} from './BillerFields';
import {BillErrorBanner} from './BillErrorBanner';
import {BillScreen} from './BillScreen';

export function BillAccountForm({
  biller,
  mobile,
}: {
  biller: Biller;
  mobile?: string;
}) {
  const {t} = useTranslation();
  const {form, fetchBill, skipFetch, runningLookup, error, isNothingDue} =
    useBillAccountForm(biller, mobile);
  // Beside a mark, the header would cut off the biller's name.
  const hasMarks = Boolean(useBillSystem()?.marks);

  const footer = (
    <>
      <BillErrorBanner error={error} />
      {isNothingDue && (
        <Banner
          tone="success"
          title={t('bills.nothingDue')}
          message={t('bills.nothingDueHint')}
        />
      )}
      {biller.fetch_mode === 'unsupported' ? (
        <Button
          title={t('common.continue')}
          loading={runningLookup === 'skip'}
          onPress={skipFetch}
        />
      ) : (
        <Button
          title={t('bills.fetch')}
          loading={runningLookup === 'fetch'}
          disabled={runningLookup === 'skip'}
          onPress={fetchBill}
        />
      )}
    </>
  );

  return (
    <BillScreen
      title={hasMarks ? t(`bills.categories.${biller.category}`) : biller.name}
      footer={footer}>
      {hasMarks && <Text variant="heading">{biller.name}</Text>}
      <BillerFields form={form} fields={biller.fields} autoFocus={!mobile} />
      <TextField
        form={form}
        name="customer_mobile"
        kind="mobile"
        label={t('bills.customerMobile')}
        hint={t('bills.customerMobileHint')}
        nextName={biller.requires_payer_name ? 'payer_name' : undefined}
      />
      {biller.requires_payer_name && (
        <TextField
          form={form}
          name="payer_name"
          kind="name"
          label={t('bills.payerName')}
        />
      )}
      {biller.fetch_mode === 'optional' && (
        <Button
          variant="link"
          title={t('bills.skipFetch')}
          loading={runningLookup === 'skip'}
          disabled={runningLookup === 'fetch'}
          onPress={skipFetch}
        />
      )}
    </BillScreen>
  );
}
