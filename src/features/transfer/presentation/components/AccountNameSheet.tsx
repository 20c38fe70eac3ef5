import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {callFunction} from '@api/call';
import {getRefusalDetails} from '@api/errors';
import {refreshCallQuery} from '@api/useCall';
import {TextField} from '@components/form';
import {Banner, Button, Card, DetailRows, Sheet, Text} from '@components/ui';
import {
  type BeneficiarySummary,
  mobileSchema,
  personNameSchema,
} from '@contract';
import {SubmitFooter} from '@shared/forms/FormScreen';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';

import type {CheckedAccount} from '../../domain/beneficiary-form';

/** `mobile` has a value only while it is shown. */
const nameFormSchema = z.object({
  name: personNameSchema,
  mobile: mobileSchema.optional(),
});

interface AccountNameSheetProps {
  remitterId: string;
  account: CheckedAccount;
  needsMobile: boolean;
  onSaved(beneficiary: BeneficiarySummary): void;
  onClose(): void;
}

/** Saves the account under the bank's name for it, or under a typed name if the bank gave none. */
export function AccountNameSheet({
  remitterId,
  account,
  needsMobile,
  onSaved,
  onClose,
}: AccountNameSheetProps) {
  const {t} = useTranslation();
  const {accountNo, ifsc, accountName} = account;
  const hasName = accountName !== null;
  const form = useSchemaForm(nameFormSchema, {
    name: accountName ?? '',
    mobile: needsMobile ? '' : undefined,
  });
  const hasMobileField = form.watch('mobile') !== undefined;
  const submission = useFormSubmit(form, async values => {
    const beneficiary = await callFunction('addBeneficiary', {
      remitter_id: remitterId,
      account_no: accountNo,
      ifsc,
      ...values,
    }).catch(error => {
      if (getRefusalDetails(error)?.code === 'beneficiary_mobile_required')
        form.setValue('mobile', '');
      throw error;
    });
    void refreshCallQuery('lookUpRemitter');
    onSaved(beneficiary);
  });

  return (
    <Sheet
      size={hasName && !hasMobileField ? 'content' : 'full'}
      title={t(hasName ? 'transfer.nameAtBank' : 'transfer.noNameTitle')}
      isDismissible={!submission.isSubmitting}
      onClose={onClose}>
      {!hasName && (
        <TextField
          form={form}
          name="name"
          kind="name"
          label={t('transfer.holderName')}
        />
      )}
      {hasMobileField && (
        <TextField
          form={form}
          name="mobile"
          kind="mobile"
          label={t('partnerSteps.beneficiaryMobile')}
        />
      )}
      <Card>
        {hasName && <Text variant="figure">{accountName}</Text>}
        <DetailRows
          rows={[
            {label: t('common.fields.accountNumber'), value: accountNo},
            {label: t('common.fields.ifsc'), value: ifsc},
          ]}
        />
      </Card>
      {hasName ? (
        <Text tone="neutral">{t('transfer.nameQuestion')}</Text>
      ) : (
        <Banner tone="pending" message={t('transfer.noNameMessage')} />
      )}
      <SubmitFooter
        submission={submission}
        submitTitle={t(
          hasName ? 'transfer.acceptName' : 'transfer.saveUnverified',
        )}
      />
      <Button
        variant="secondary"
        title={t('transfer.changeDetails')}
        disabled={submission.isSubmitting}
        onPress={onClose}
      />
    </Sheet>
  );
}
