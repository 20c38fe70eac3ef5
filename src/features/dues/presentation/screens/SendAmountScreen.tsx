import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {Banner, Button, Columns} from '@components/ui';
import {
  canReceiveMoney,
  formatRupees,
  getSpendablePaise,
  getTopupId,
  TOPUP_TERMS,
  type TopupTerms,
} from '@contract';
import {getTopupSource} from '@shared/approvals/approvals.sources';
import {useWallet} from '@shared/business/useWallet';
import {WalletNotices} from '@shared/business/WalletNotices';
import {PinActionSheet} from '@shared/checkout/PinActionSheet';
import {RetailerDuesRow} from '@shared/dues/DuesRows';
import {AmountField} from '@shared/forms/AmountField';
import {useSchemaForm} from '@shared/forms/useSchemaForm';
import {AppScreen} from '@shared/layout/AppScreen';
import {DocumentView} from '@shared/layout/DocumentView';
import {LostReplyBanner} from '@shared/requests/LostReplyBanner';
import {useRequestSubmission} from '@shared/requests/useRequestSubmission';
import type {RouteProps} from '@shared/routes';
import {UserRow} from '@shared/users/UserRow';
import {useUser} from '@shared/users/useUser';

import {createAmountFormSchema} from '../../domain/amount-form';
import {RecentFundingSection} from '../components/RecentFundingSection';

const PRESETS_PAISE = [100_000, 200_000, 500_000, 1_000_000, 2_000_000];

interface Draft {
  amount_paise: number;
  terms: TopupTerms;
}

export function SendAmountScreen({
  navigation,
  route,
}: RouteProps<'SendAmount'>) {
  const {t} = useTranslation();
  const {userId} = route.params;
  const retailerQuery = useUser(userId);
  const retailer = retailerQuery.data;
  const wallet = useWallet().data;
  const spendablePaise = wallet ? getSpendablePaise(wallet) : undefined;
  const balance = wallet ? formatRupees(getSpendablePaise(wallet)) : '…';
  const form = useSchemaForm(createAmountFormSchema({spendablePaise}), {
    amount_paise: '',
  });
  const [draft, setDraft] = useState<Draft | null>(null);
  const request = useRequestSubmission({
    getSource: (callerId, clientRef) =>
      getTopupSource(getTopupId(callerId, clientRef)),
    onCreated: topupId =>
      navigation.replace('TopupDetails', {topupId, isJustSent: true}),
  });

  const footer = retailer && canReceiveMoney(retailer) && (
    <>
      <LostReplyBanner status={request.lostReplyStatus} />
      <Columns>
        {TOPUP_TERMS.map(terms => (
          <Button
            key={terms}
            className="flex-1"
            title={t(`wallet.topup.modes.${terms}`)}
            onPress={form.handleSubmit(values => setDraft({...values, terms}))}
          />
        ))}
      </Columns>
    </>
  );

  return (
    <AppScreen requiresNetwork title={t('dues.send.title')} footer={footer}>
      <DocumentView query={retailerQuery}>
        {user => (
          <>
            <WalletNotices />
            <UserRow user={user} />
            {canReceiveMoney(user) ? (
              <AmountField
                form={form}
                name="amount_paise"
                hint={t('dues.available', {amount: balance})}
                errorValues={{balance}}
                presetsPaise={PRESETS_PAISE}
              />
            ) : (
              <Banner
                tone="pending"
                message={t('refusals.retailer_unavailable')}
              />
            )}
            <RetailerDuesRow userId={userId} />
            <RecentFundingSection userId={userId} />
          </>
        )}
      </DocumentView>
      {draft && retailer && (
        <PinActionSheet
          title={t('dues.send.title')}
          rows={[
            {label: retailer.name, value: retailer.mobile},
            {
              label: t(`dues.send.effects.${draft.terms}`),
              value: formatRupees(draft.amount_paise),
            },
          ]}
          confirmTitle={t(`dues.send.confirm.${draft.terms}`, {
            amount: formatRupees(draft.amount_paise),
          })}
          action={pin =>
            request.send(client_ref =>
              callFunction('sendToRetailer', {
                ...draft,
                client_ref,
                pin,
                user_id: userId,
              }),
            )
          }
          onClose={() => setDraft(null)}
        />
      )}
    </AppScreen>
  );
}
