import {useTranslation} from 'react-i18next';

import {getRefusalDetails} from '@api/errors';
import {useCall} from '@api/useCall';
import {Sheet} from '@components/ui';
import {type CallInput, formatRupees, type TopupRequest} from '@contract';
import {useWallet} from '@shared/business/useWallet';
import {useClientRef} from '@shared/checkout/client-ref';
import {LowBalanceNotice} from '@shared/checkout/LowBalanceNotice';
import {PinSheet} from '@shared/checkout/PinConfirmation';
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
  const approveTopup = useCall('approveTopup');
  const requester = useUser(topup.user_id).data;
  const wallet = useWallet().data;
  const {decision, reason, utr} = decisionInput;
  const amount = formatRupees(topup.amount_paise);
  const isDebit = decision === 'approved' && topup.approver_id !== null;

  // Once the call has started, the live balance may already include its debit.
  const shortfallPaise =
    isDebit && wallet && approveTopup.isIdle
      ? topup.amount_paise - wallet.balance_paise
      : Number(getRefusalDetails(approveTopup.error)?.shortfall_paise ?? 0);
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
    <PinSheet
      title={t(`approvals.topups.confirmTitle.${decision}`)}
      rows={rows.filter(row => row.value)}
      confirmTitle={t(`approvals.topups.confirm.${decision}`, {amount})}
      confirmVariant={decision === 'approved' ? 'primary' : 'danger'}
      error={approveTopup.error}
      isPending={approveTopup.isPending}
      onConfirm={pin =>
        approveTopup.mutate(
          {...decisionInput, client_ref: clientRef, topup_id: topup.id, pin},
          {onSuccess: onClose},
        )
      }
      onClose={onClose}
    />
  );
}
