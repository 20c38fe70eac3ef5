import Landmark from 'lucide-react-native/icons/landmark';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {useCallQuery} from '@api/useCall';
import {useLiveList} from '@api/useLive';
import {Button, IconButton, ListRow, Section} from '@components/ui';
import {
  formatRupees,
  getPayoutId,
  getSpendablePaise,
  type MaskedAccount,
  type Wallet,
} from '@contract';
import {useProfile} from '@providers/profile.context';
import {HoldBanner} from '@shared/business/HoldBanner';
import {WalletNotices} from '@shared/business/WalletNotices';
import {PinActionSheet} from '@shared/checkout/PinActionSheet';
import {AmountField} from '@shared/forms/AmountField';
import {useSchemaForm} from '@shared/forms/useSchemaForm';
import {AppScreen} from '@shared/layout/AppScreen';
import {LostReplyBanner} from '@shared/requests/LostReplyBanner';
import {getPayoutSource} from '@shared/requests/requests.sources';
import {useRequestSubmission} from '@shared/requests/useRequestSubmission';
import {useAppNavigation} from '@shared/routes';

import {getOwnOpenPayoutsSource} from '../../data/payouts.sources';
import {
  createPayoutFormSchema,
  formatMaskedAccount,
  isInstantAmount,
  listPayoutPresets,
} from '../../domain/payout';
import {PayoutRow} from './PayoutRow';
import {PayoutTermsBanner} from './PayoutTermsBanner';
import {SweepRow} from './SweepRow';

/** Live, so that a request whose reply was lost is visible before the agent makes another. */
function OpenPayoutsSection() {
  const {t} = useTranslation();
  const payouts = useLiveList(getOwnOpenPayoutsSource(useProfile().id)).data;
  if (!payouts?.length) return null;
  return (
    <Section title={t('wallet.payout.open')}>
      {payouts.map(payout => (
        <PayoutRow key={payout.id} payout={payout} />
      ))}
    </Section>
  );
}

interface PayoutFormProps {
  account: MaskedAccount;
  wallet: Wallet;
  initialAmountText: string;
}

export function PayoutForm({
  account,
  wallet,
  initialAmountText,
}: PayoutFormProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const balancePaise = getSpendablePaise(wallet);
  const terms = useCallQuery(
    'getPayoutTerms',
    {},
    {revision: wallet.updated_at},
  ).data;
  const request = useRequestSubmission({
    getSource: (userId, clientRef) =>
      getPayoutSource(getPayoutId(userId, clientRef)),
    onCreated: payoutId => navigation.replace('PayoutDetails', {payoutId}),
  });
  const [amountPaise, setAmountPaise] = useState<number | null>(null);
  const form = useSchemaForm(createPayoutFormSchema(balancePaise), {
    amount_paise: initialAmountText,
  });
  const openConfirmation = form.handleSubmit(values =>
    setAmountPaise(values.amount_paise),
  );

  return (
    <AppScreen
      requiresNetwork
      title={t('wallet.payout.title')}
      footer={
        <>
          <LostReplyBanner status={request.lostReplyStatus} />
          <Button
            title={t('common.continue')}
            disabled={wallet.is_on_hold}
            onPress={openConfirmation}
          />
        </>
      }>
      <HoldBanner />
      <WalletNotices />
      <ListRow
        icon={Landmark}
        title={account.bank_name}
        subtitle={`${formatMaskedAccount(account)} · ${account.ifsc}`}
        accessory={
          <IconButton
            variant="plain"
            icon={Pencil}
            label={t('wallet.payout.changeAccount')}
            onPress={() => navigation.navigate('PayoutAccount')}
          />
        }
      />
      <AmountField
        form={form}
        name="amount_paise"
        hint={t('wallet.payout.available', {
          amount: formatRupees(balancePaise),
        })}
        errorValues={{balance: formatRupees(balancePaise)}}
        presetsPaise={listPayoutPresets(
          balancePaise,
          terms?.requires_whole_rupees ?? false,
        )}
      />
      {terms && !wallet.is_on_hold && <PayoutTermsBanner terms={terms} />}
      <SweepRow />
      <OpenPayoutsSection />
      {amountPaise !== null && (
        <PinActionSheet
          title={t('wallet.payout.title')}
          rows={[
            {label: account.bank_name, value: formatMaskedAccount(account)},
            {label: t('common.amount'), value: formatRupees(amountPaise)},
            ...(terms
              ? [
                  {
                    label: t('wallet.payout.arrival'),
                    value: t(
                      `wallet.payout.arrivals.${isInstantAmount(terms, amountPaise) ? 'instant' : 'queued'}`,
                    ),
                  },
                ]
              : []),
          ]}
          confirmTitle={t('wallet.payout.confirm', {
            amount: formatRupees(amountPaise),
          })}
          action={pin =>
            request.send(client_ref =>
              callFunction('requestPayout', {
                client_ref,
                pin,
                amount_paise: amountPaise,
              }),
            )
          }
          onClose={() => setAmountPaise(null)}
        />
      )}
    </AppScreen>
  );
}
