import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {getRefusalDetails} from '@api/errors';
import {refreshCallQuery} from '@api/useCall';
import {TextField} from '@components/form';
import {Banner, Button} from '@components/ui';
import {type ParsedInput, payoutAccountSchema} from '@contract';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {DiscardGuard} from '@shared/forms/DiscardGuard';
import {IfscNotice, useIfscLookup} from '@shared/forms/IfscNotice';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';
import {AppScreen} from '@shared/layout/AppScreen';
import type {RouteProps} from '@shared/routes';

import {
  AccountOtpSheet,
  type VerifiedAccount,
} from '../components/AccountOtpSheet';

export function PayoutAccountScreen({navigation}: RouteProps<'PayoutAccount'>) {
  const {t} = useTranslation();
  const [verifiedAccount, setVerifiedAccount] =
    useState<VerifiedAccount | null>(null);
  const form = useSchemaForm(payoutAccountSchema, {account_no: '', ifsc: ''});
  const verifyAccount = async (account: ParsedInput<'verifyPayoutAccount'>) => {
    const names = await callFunction('verifyPayoutAccount', account);
    setVerifiedAccount({...account, ...names});
  };
  const {submit, submitWith, error, isSubmitting} = useFormSubmit(
    form,
    verifyAccount,
  );
  const ifscLookup = useIfscLookup(form.watch('ifsc'));

  const returnToPayout = async () => {
    await Promise.all([
      refreshCallQuery('getPayoutAccount'),
      refreshCallQuery('getPayoutTerms'),
    ]);
    navigation.popTo('Payout', undefined, {merge: true});
  };

  return (
    <AppScreen
      requiresNetwork
      title={t('wallet.payout.accountTitle')}
      footer={
        <Button
          title={t('wallet.payout.verify')}
          loading={isSubmitting}
          onPress={submit}
        />
      }>
      <Banner tone="neutral" message={t('wallet.payout.ownAccountOnly')} />
      <TextField
        form={form}
        name="account_no"
        nextName="ifsc"
        kind="digits"
        label={t('common.fields.accountNumber')}
      />
      <TextField
        form={form}
        name="ifsc"
        kind="code"
        label={t('common.fields.ifsc')}
        onSubmitEditing={submit}
      />
      {ifscLookup && !form.formState.errors.ifsc && (
        <IfscNotice lookup={ifscLookup} />
      )}
      <ErrorBanner error={error} />
      {getRefusalDetails(error)?.reason === 'payout_account_not_own' && (
        <Button
          variant="secondary"
          title={t('wallet.payout.declareOwn')}
          onPress={() =>
            submitWith(account =>
              verifyAccount({...account, is_declared_own: true}),
            )
          }
        />
      )}
      {verifiedAccount && (
        <AccountOtpSheet
          account={verifiedAccount}
          onSaved={returnToPayout}
          onClose={() => setVerifiedAccount(null)}
        />
      )}
      <DiscardGuard hasUnsavedText={form.formState.isDirty} />
    </AppScreen>
  );
}
