import Moon from 'lucide-react-native/icons/moon';
import {useTranslation} from 'react-i18next';

import {useLiveDocument} from '@api/useLive';
import {ListRow} from '@components/ui';
import {
  formatIst,
  formatRupees,
  HOUR_MS,
  MINUTE_MS,
  type SweepRun,
} from '@contract';
import {describeRefusal} from '@i18n/messages';
import {useWallet} from '@shared/business/useWallet';
import {STATE_TONES} from '@shared/requests/appearance';
import {getPayoutSource} from '@shared/requests/requests.sources';
import {useAppNavigation} from '@shared/routes';
import {useLanguage} from '@store/preferences.store';
import {useNow} from '@utils/useNow';

/** Long enough that the agent sees it when the shop opens the next morning. */
const REPORT_DURATION_MS = 16 * HOUR_MS;

function SweepPayoutRow({payoutId}: {payoutId: string}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const language = useLanguage();
  const payout = useLiveDocument(getPayoutSource(payoutId)).data;
  if (!payout) return null;
  return (
    <ListRow
      icon={Moon}
      title={t('sweep.title')}
      subtitle={formatIst(payout.created_at, 'shortDateTime', language)}
      value={formatRupees(payout.amount_paise)}
      pill={{
        label: t(`wallet.payout.states.${payout.status}`),
        tone: STATE_TONES[payout.status],
      }}
      onPress={() => navigation.navigate('PayoutDetails', {payoutId})}
    />
  );
}

function SkippedSweepRow({
  reason,
  values,
}: {
  reason: NonNullable<SweepRun['skip_reason']>;
  values: SweepRun['skip_values'];
}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={Moon}
      iconTone={reason === 'nothing_to_move' ? 'neutral' : 'pending'}
      title={t('sweep.skipped')}
      subtitle={
        reason === 'nothing_to_move' || reason === 'missed'
          ? t(`sweep.skipReasons.${reason}`)
          : describeRefusal({...values, reason})
      }
      onPress={() => navigation.navigate('Payout')}
    />
  );
}

function RecentSweepRun({run}: {run: SweepRun}) {
  if (useNow(MINUTE_MS) > run.due_at + REPORT_DURATION_MS) return null;
  if (run.payout_id) return <SweepPayoutRow payoutId={run.payout_id} />;
  return (
    run.skip_reason && (
      <SkippedSweepRow reason={run.skip_reason} values={run.skip_values} />
    )
  );
}

/** What the last evening sweep did. Without a recent run, it renders and reads nothing. */
export function SweepReport() {
  const run = useWallet().data?.last_sweep;
  return run ? <RecentSweepRun run={run} /> : null;
}
