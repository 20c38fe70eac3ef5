import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {formatRupees, type MatchedTopup, splitIntoBatches} from '@contract';
import {useProfile} from '@providers/profile.context';
import {useClientRef} from '@shared/checkout/client-ref';
import {PinActionSheet} from '@shared/checkout/PinActionSheet';

import type {useBatchRun} from '../hooks/useBatchRun';

interface ApproveMatchesSheetProps {
  topups: MatchedTopup[];
  startRun: ReturnType<typeof useBatchRun>['startRun'];
  onClose(): void;
}

/** Takes one PIN for all of `topups`. */
export function ApproveMatchesSheet({
  topups,
  startRun,
  onClose,
}: ApproveMatchesSheetProps) {
  const {t} = useTranslation();
  const {role} = useProfile();
  const clientRef = useClientRef();
  const amount = formatRupees(
    topups.reduce((sum, topup) => sum + topup.amount_paise, 0),
  );
  const batches = splitIntoBatches(
    topups.map(({id, credit}) => ({
      topup_id: id,
      credit_id: credit.id,
      utr: credit.reference,
    })),
  );
  return (
    <PinActionSheet
      title={t('imports.bank.confirmTitle')}
      rows={[
        {label: t('approvals.topups.tab'), value: String(topups.length)},
        {
          label: t(
            role === 'admin' ? 'common.amount' : 'approvals.topups.fromWallet',
          ),
          value: amount,
          isTotal: true,
        },
      ]}
      confirmTitle={t('approvals.topups.confirm.approved', {amount})}
      action={pin =>
        startRun(batches, matches =>
          callFunction('approveMatchedTopups', {
            client_ref: clientRef,
            pin,
            matches,
          }),
        )
      }
      onClose={onClose}
    />
  );
}
