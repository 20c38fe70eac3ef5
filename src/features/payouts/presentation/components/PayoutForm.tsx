import Landmark from 'lucide-react-native/icons/landmark';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {useLiveList} from '@api/useLive';
import {Button, IconButton, ListRow, Section} from '@components/ui';
import {formatRupees, getPayoutId, type MaskedAccount} from '@contract';
import {useProfile} from '@providers/profile.context';
import {WalletNotices} from '@shared/business/WalletNotices';
import {PinActionSheet} from '@shared/checkout/PinActionSheet';
import {AmountField} from '@shared/forms/AmountField';
import {useSchemaForm} from '@shared/forms/useSchemaForm';
import {AppScreen} from '@shared/layout/AppScreen';
import {LostReplyBanner} from '@shared/requests/LostReplyBanner';
import {useRequestSubmission} from '@shared/requests/useRequestSubmission';
import {useAppNavigation} from '@shared/routes';

import {
  getOwnOpenPayoutsSource,
  getPayoutSource,
} from '../../data/payouts.sources';
import {
  createPayoutFormSchema,
  formatMaskedAccount,
  listPayoutPresets,
} from '../../domain/payout';
import {PayoutRow} from './PayoutRow';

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
  balancePaise: number;
  initialAmountText: string;
}

export function PayoutForm({
  account,
  balancePaise,
  initialAmountText,
}: PayoutFormProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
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
          <Button title={t('common.continue')} onPress={openConfirmation} />
        </>
      }>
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
        presetsPaise={listPayoutPresets(balancePaise)}
      />
      <OpenPayoutsSection />
      {amountPaise !== null && (
        <PinActionSheet
          title={t('wallet.payout.title')}
          rows={[
            {label: account.bank_name, value: formatMaskedAccount(account)},
            {label: t('common.amount'), value: formatRupees(amountPaise)},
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
