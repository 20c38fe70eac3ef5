import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {refreshCallQuery} from '@api/useCall';
import {TextField} from '@components/form';
import {Banner, Button} from '@components/ui';
import {payoutAccountSchema} from '@contract';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {DiscardGuard} from '@shared/forms/DiscardGuard';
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
  const {submit, error, isSubmitting} = useFormSubmit(form, async account => {
    const names = await callFunction('verifyPayoutAccount', account);
    setVerifiedAccount({...account, ...names});
  });

  const returnToPayout = async () => {
    await refreshCallQuery('getPayoutAccount');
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
      <ErrorBanner error={error} />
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
