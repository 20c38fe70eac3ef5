import {useTranslation} from 'react-i18next';

import {TextField} from '@components/form';
import {Button} from '@components/ui';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {DiscardGuard} from '@shared/forms/DiscardGuard';
import {IfscNotice} from '@shared/forms/IfscNotice';
import {ServiceScreen} from '@shared/layout/ServiceScreen';
import type {RouteProps} from '@shared/routes';

import {AccountNameSheet} from '../components/AccountNameSheet';
import {useBeneficiaryForm} from '../hooks/useBeneficiaryForm';

export function AddBeneficiaryScreen({
  navigation,
  route,
}: RouteProps<'AddBeneficiary'>) {
  const {t} = useTranslation();
  const {sender} = route.params;
  const {
    form,
    ifscLookup,
    nameCheck,
    skipNameCheck,
    checkedAccount,
    clearCheckedAccount,
  } = useBeneficiaryForm(sender.remitterId);

  const footer = (
    <>
      <ErrorBanner error={nameCheck.error} />
      <Button
        title={t('transfer.checkName')}
        loading={nameCheck.isSubmitting}
        onPress={nameCheck.submit}
      />
      {nameCheck.error !== null && (
        <Button
          variant="link"
          title={t('transfer.skipNameCheck')}
          onPress={skipNameCheck}
        />
      )}
    </>
  );

  return (
    <>
      <ServiceScreen
        service="dmt"
        title={t('transfer.addBeneficiary')}
        footer={footer}>
        <TextField
          autoFocus
          form={form}
          name="account_no"
          kind="digits"
          label={t('common.fields.accountNumber')}
          nextName="account_no_repeat"
          onChangeText={() =>
            form.formState.errors.account_no_repeat &&
            form.trigger('account_no_repeat')
          }
        />
        <TextField
          form={form}
          name="account_no_repeat"
          kind="digits"
          label={t('transfer.accountNumberAgain')}
          nextName="ifsc"
        />
        <TextField
          form={form}
          name="ifsc"
          kind="code"
          label={t('common.fields.ifsc')}
          hint={ifscLookup ? undefined : t('transfer.ifscHint')}
          onSubmitEditing={nameCheck.submit}
        />
        {ifscLookup && !form.formState.errors.ifsc && (
          <IfscNotice lookup={ifscLookup} />
        )}
      </ServiceScreen>
      {checkedAccount && (
        <AccountNameSheet
          remitterId={sender.remitterId}
          account={checkedAccount}
          needsMobile={sender.needsBeneficiaryMobile}
          onSaved={beneficiary =>
            navigation.replace('TransferAmount', {sender, beneficiary})
          }
          onClose={clearCheckedAccount}
        />
      )}
      <DiscardGuard hasUnsavedText={form.formState.isDirty} />
    </>
  );
}
