import {useTranslation} from 'react-i18next';

import {TextField} from '@components/form';
import {Banner, Button} from '@components/ui';
import type {Biller} from '@contract';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {RuleField} from '@shared/forms/RuleField';
import {ServiceScreen} from '@shared/layout/ServiceScreen';

import {useBillAccountForm} from '../hooks/useBillAccountForm';

export function BillAccountForm({
  biller,
  mobile,
}: {
  biller: Biller;
  mobile?: string;
}) {
  const {t} = useTranslation();
  const {form, fetching, isNothingDue, skipFetch} = useBillAccountForm(
    biller,
    mobile,
  );
  const lastIndex = biller.fields.length - 1;

  const footer =
    biller.fetch_mode === 'unsupported' ? (
      <Button title={t('common.continue')} onPress={skipFetch} />
    ) : (
      <>
        <ErrorBanner error={fetching.error} />
        {isNothingDue && (
          <Banner
            tone="success"
            title={t('bills.nothingDue')}
            message={t('bills.nothingDueHint')}
          />
        )}
        <Button
          title={t('bills.fetch')}
          loading={fetching.isSubmitting}
          onPress={fetching.submit}
        />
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
          disabled={fetching.isSubmitting}
          onPress={skipFetch}
        />
      )}
    </ServiceScreen>
  );
}
