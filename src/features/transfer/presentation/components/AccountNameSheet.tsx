import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {callFunction} from '@api/call';
import {refreshCallQuery} from '@api/useCall';
import {TextField} from '@components/form';
import {Banner, Button, Card, DetailRows, Sheet, Text} from '@components/ui';
import {type BeneficiarySummary, personNameSchema} from '@contract';
import {SubmitFooter} from '@shared/forms/FormScreen';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';

import type {CheckedAccount} from '../../domain/beneficiary-form';

const nameFormSchema = z.object({name: personNameSchema});

interface AccountNameSheetProps {
  remitterId: string;
  account: CheckedAccount;
  onSaved(beneficiary: BeneficiarySummary): void;
  onClose(): void;
}

/** Saves the account under the bank's name for it, or under a typed name if the bank gave none. */
export function AccountNameSheet({
  remitterId,
  account,
  onSaved,
  onClose,
}: AccountNameSheetProps) {
  const {t} = useTranslation();
  const {accountNo, ifsc, accountName} = account;
  const hasName = accountName !== null;
  const form = useSchemaForm(nameFormSchema, {name: accountName ?? ''});
  const submission = useFormSubmit(form, async ({name}) => {
    const beneficiary = await callFunction('addBeneficiary', {
      remitter_id: remitterId,
      account_no: accountNo,
      ifsc,
      name,
    });
    void refreshCallQuery('lookUpRemitter');
    onSaved(beneficiary);
  });

  return (
    <Sheet
      size={hasName ? 'content' : 'full'}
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
