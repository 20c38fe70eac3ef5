import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {Banner, Button} from '@components/ui';
import {formatRupees, getDuesPaymentId, getSpendablePaise} from '@contract';
import {useWallet} from '@shared/business/useWallet';
import {WalletNotices} from '@shared/business/WalletNotices';
import {PinActionSheet} from '@shared/checkout/PinActionSheet';
import {AmountField} from '@shared/forms/AmountField';
import {useSchemaForm} from '@shared/forms/useSchemaForm';
import {AppScreen} from '@shared/layout/AppScreen';
import {DocumentView} from '@shared/layout/DocumentView';
import {LostReplyBanner} from '@shared/requests/LostReplyBanner';
import {useRequestSubmission} from '@shared/requests/useRequestSubmission';
import type {RouteProps} from '@shared/routes';
import {getPartyName} from '@shared/users/party-names';
import {PartyRow} from '@shared/users/PartyRow';

import {getDuesEntrySource} from '../../data/dues-entries.sources';
import {createAmountFormSchema} from '../../domain/amount-form';
import {useDues} from '../hooks/useDues';

/** Lowers the dues: the lender records what they collected, or the borrower repays from their wallet. */
export function DuesPaymentScreen({
  navigation,
  route,
}: RouteProps<'DuesPayment'>) {
  const {t} = useTranslation();
  const {lender_id, user_id} = route.params.pair;
  const {query, side, party} = useDues(route.params.pair);
  const isRepayment = side === 'borrower';
  const wallet = useWallet().data;
  const duePaise = query.data?.due_paise ?? 0;
  const spendablePaise =
    isRepayment && wallet ? getSpendablePaise(wallet) : undefined;
  const maxPaise = Math.min(duePaise, spendablePaise ?? duePaise);
  const due = formatRupees(duePaise);
  const balance =
    spendablePaise === undefined ? '' : formatRupees(spendablePaise);

  const form = useSchemaForm(
    createAmountFormSchema({duePaise, spendablePaise}),
    {amount_paise: ''},
  );
  const [draft, setDraft] = useState<{amount_paise: number} | null>(null);
  const request = useRequestSubmission({
    getSource: (callerId, clientRef) =>
      getDuesEntrySource(getDuesPaymentId(callerId, clientRef)),
    onCreated: () => navigation.goBack(),
  });
  const sendPayment = (payment: {pin: string; amount_paise: number}) =>
    request.send(client_ref =>
      isRepayment
        ? callFunction('repayDues', {...payment, client_ref, lender_id})
        : callFunction('collectDues', {...payment, client_ref, user_id}),
    );

  const title = t(`dues.${side}.action`);
  const footer = query.data && (
    <>
      <LostReplyBanner status={request.lostReplyStatus} />
      <Button
        title={t('common.continue')}
        onPress={form.handleSubmit(values => setDraft(values))}
      />
    </>
  );
  return (
    <AppScreen requiresNetwork title={title} footer={footer}>
      <DocumentView query={query}>
        {() => (
          <>
            {isRepayment && <WalletNotices />}
            <PartyRow
              party={party}
              value={due}
              valueCaption={t(`dues.${side}.figure`)}
            />
            <AmountField
              form={form}
              name="amount_paise"
              hint={
                balance ? t('dues.available', {amount: balance}) : undefined
              }
              errorValues={{due, balance}}
              presetsPaise={maxPaise > 0 ? [maxPaise] : []}
            />
            <Banner tone="neutral" message={t(`dues.${side}.explanation`)} />
          </>
        )}
      </DocumentView>
      {draft && (
        <PinActionSheet
          title={title}
          rows={[
            {
              label: getPartyName(party),
              value: formatRupees(draft.amount_paise),
            },
          ]}
          confirmTitle={t(`dues.${side}.confirm`, {
            amount: formatRupees(draft.amount_paise),
          })}
          action={pin => sendPayment({...draft, pin})}
          onClose={() => setDraft(null)}
        />
      )}
    </AppScreen>
  );
}
