import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {Sheet} from '@components/ui';
import {
  type CallInput,
  formatRupees,
  getShortfallPaise,
  type TopupRequest,
} from '@contract';
import {useWallet} from '@shared/business/useWallet';
import {useClientRef} from '@shared/checkout/client-ref';
import {LowBalanceNotice} from '@shared/checkout/LowBalanceNotice';
import {PinActionSheet} from '@shared/checkout/PinActionSheet';
import {useUser} from '@shared/users/useUser';

export type TopupDecisionInput = Pick<
  CallInput<'approveTopup'>,
  'decision' | 'reason' | 'utr'
>;

interface TopupPinSheetProps {
  topup: TopupRequest;
  decisionInput: TopupDecisionInput;
  onClose(): void;
}

/** Confirms `decisionInput` with the PIN. A distributor who cannot fund an approval is led to a top-up instead. */
export function TopupPinSheet({
  topup,
  decisionInput,
  onClose,
}: TopupPinSheetProps) {
  const {t} = useTranslation();
  const clientRef = useClientRef();
  const [isSent, setIsSent] = useState(false);
  const requester = useUser(topup.user_id).data ?? topup.requester;
  const wallet = useWallet().data;
  const {decision, reason, utr} = decisionInput;
  const amount = formatRupees(topup.amount_paise);
  const isDebit = decision === 'approved' && topup.approver_id !== null;

  // Once the call has started, the live balance may already include its debit.
  const shortfallPaise =
    isDebit && wallet && !isSent
      ? getShortfallPaise(wallet, topup.amount_paise)
      : 0;
  if (shortfallPaise > 0)
    return (
      <Sheet title={t('checkout.lowBalanceTitle')} onClose={onClose}>
        <LowBalanceNotice shortfallPaise={shortfallPaise} onLeave={onClose} />
      </Sheet>
    );

  const rows = [
    {label: t('approvals.topups.agent'), value: requester?.name ?? ''},
    {label: t('approvals.topups.utr'), value: utr ?? topup.utr ?? ''},
    {label: t('approvals.topups.fromWallet'), value: isDebit ? amount : ''},
    {label: t('common.reason'), value: reason ?? ''},
  ];
  return (
    <PinActionSheet
      title={t(`approvals.topups.confirmTitle.${decision}`)}
      rows={rows.filter(row => row.value)}
      confirmTitle={t(`approvals.topups.confirm.${decision}`, {amount})}
      confirmVariant={decision === 'approved' ? 'primary' : 'danger'}
      action={pin => {
        setIsSent(true);
        return callFunction('approveTopup', {
          ...decisionInput,
          client_ref: clientRef,
          topup_id: topup.id,
          pin,
        });
      }}
      onClose={onClose}
    />
  );
}
