import {useTranslation} from 'react-i18next';

import {TextField} from '@components/form';
import {Banner, Button} from '@components/ui';
import type {Biller} from '@contract';
import {RuleField} from '@shared/forms/RuleField';
import {ServiceScreen} from '@shared/layout/ServiceScreen';

import {useBillAccountForm} from '../hooks/useBillAccountForm';
import {BillErrorBanner} from './BillErrorBanner';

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
  const lastIndex = biller.fields.length - 1;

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
    <ServiceScreen service="bill" title={biller.name} footer={footer}>
      {biller.fields.map((field, index) => (
        <RuleField
          key={index}
          autoFocus={index === 0 && !mobile}
          form={form}
          name={`values.${index}`}
          nextName={
            index < lastIndex ? `values.${index + 1}` : 'customer_mobile'
          }
          label={field.name}
          rule={field}
        />
      ))}
      <TextField
        form={form}
        name="customer_mobile"
        kind="mobile"
        label={t('bills.customerMobile')}
        hint={t('bills.customerMobileHint')}
      />
      {biller.fetch_mode === 'optional' && (
        <Button
          variant="link"
          title={t('bills.skipFetch')}
          loading={runningLookup === 'skip'}
          disabled={runningLookup === 'fetch'}
          onPress={skipFetch}
        />
      )}
    </ServiceScreen>
  );
}
