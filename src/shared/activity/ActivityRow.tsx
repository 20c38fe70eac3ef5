import {useTranslation} from 'react-i18next';

import {ListRow} from '@components/ui';
import {
  formatIst,
  formatMaskedNumber,
  formatRupees,
  getDisplayStatus,
  type Transaction,
  getWalletEffect,
} from '@contract';
import {useAppNavigation} from '@shared/routes';
import {useLanguage} from '@store/preferences.store';
import {useIsNarrowWindow} from '@utils/useIsNarrowWindow';

import {SERVICE_ICONS, STATUS_TONES} from './appearance';

const SIGNS = {credit: '+', debit: '−', none: ''};

interface ActivitySummaryRowProps {
  transaction: Pick<
    Transaction,
    'service' | 'amount_paise' | 'status' | 'created_at'
  >;
  customerRef?: string;
  onPress?(): void;
}

/** Service, amount, status and time. The sign is that of the wallet. */
export function ActivitySummaryRow({
  transaction,
  customerRef,
  onPress,
}: ActivitySummaryRowProps) {
  const {t} = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const {service, amount_paise} = transaction;
  const status = getDisplayStatus(transaction.status);
  const effect = status === 'success' ? getWalletEffect(service) : 'none';
  const time = formatIst(transaction.created_at, 'dateTime', useLanguage());
  return (
    <ListRow
      icon={isNarrowWindow ? undefined : SERVICE_ICONS[service]}
      title={t(`services.${service}`)}
      subtitle={
        customerRef ? `${formatMaskedNumber(customerRef)}\n${time}` : time
      }
      value={
        amount_paise > 0
          ? SIGNS[effect] + formatRupees(amount_paise)
          : undefined
      }
      valueTone={effect === 'credit' ? 'success' : 'ink'}
      pill={{label: t(`statuses.${status}`), tone: STATUS_TONES[status]}}
      onPress={onPress}
    />
  );
}

/** A transaction in a list; it opens the receipt. */
export function ActivityRow({transaction}: {transaction: Transaction}) {
  const navigation = useAppNavigation();
  return (
    <ActivitySummaryRow
      transaction={transaction}
      customerRef={transaction.customer_ref}
      onPress={() =>
        navigation.push('Receipt', {transactionId: transaction.id, transaction})
      }
    />
  );
}
