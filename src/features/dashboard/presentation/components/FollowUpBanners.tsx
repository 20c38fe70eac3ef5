import {useTranslation} from 'react-i18next';

import {useLiveList} from '@api/useLive';
import {Banner} from '@components/ui';
import {
  formatIst,
  formatMaskedNumber,
  formatRupees,
  getTotalPaise,
  type Transaction,
} from '@contract';
import {useProfile} from '@providers/profile.context';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {getCashInstruction} from '@shared/receipt/cash-instruction';
import {useAcknowledgement} from '@shared/receipt/useAcknowledgement';
import {useAppNavigation} from '@shared/routes';
import {useLanguage} from '@store/preferences.store';

import {getFollowUpsSource} from '../../data/dashboard.sources';

const SETTLED_KINDS = [
  'give_cash',
  'withhold_cash',
  'collect_cash',
  'return_cash',
] as const;

function FollowUpBanner({transaction}: {transaction: Transaction}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {action, isAcknowledged, error} = useAcknowledgement(transaction);
  const {kind, tone} = getCashInstruction(transaction);
  const titleKey =
    SETTLED_KINDS.find(settledKind => settledKind === kind) ?? 'waiting';
  const time = formatIst(
    transaction.created_at,
    'shortDateTime',
    useLanguage(),
  );
  const openReceipt = {
    title: t('receipt.title'),
    onPress: () =>
      navigation.navigate('Receipt', {
        transactionId: transaction.id,
        transaction,
      }),
  };
  if (isAcknowledged) return null;
  return (
    <>
      <Banner
        tone={tone}
        title={t(`dashboard.followUp.${titleKey}`, {
          amount: formatRupees(getTotalPaise(transaction)),
        })}
        message={`${t(`services.${transaction.service}`)} · ${formatMaskedNumber(transaction.customer_ref)} · ${time}`}
        actions={action ? [action, openReceipt] : [openReceipt]}
      />
      <ErrorBanner error={error} />
    </>
  );
}

/** What settled after the agent stopped waiting, and what to do about it. */
export function FollowUpBanners() {
  const {data = []} = useLiveList(getFollowUpsSource(useProfile().id));
  return data.map(transaction => (
    <FollowUpBanner key={transaction.id} transaction={transaction} />
  ));
}
