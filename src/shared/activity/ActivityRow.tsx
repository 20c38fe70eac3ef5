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

import {SERVICE_ICONS, STATUS_TONES} from './appearance';

const SIGNS = {credit: '+', debit: '−', none: ''};

interface ActivitySummaryRowProps {
  transaction: Pick<
    Transaction,
    'service' | 'amount_paise' | 'status' | 'created_at'
  >;
  customerRef?: string;
  agentName?: string;
  onPress?(): void;
}

/** Service, amount, status and time. The sign is that of the wallet. */
export function ActivitySummaryRow({
  transaction,
  customerRef,
  agentName,
  onPress,
}: ActivitySummaryRowProps) {
  const {t} = useTranslation();
  const {service, amount_paise} = transaction;
  const status = getDisplayStatus(transaction.status);
  const effect = status === 'success' ? getWalletEffect(service) : 'none';
  const time = formatIst(transaction.created_at, 'dateTime', useLanguage());
  return (
    <ListRow
      icon={SERVICE_ICONS[service]}
      title={t(`services.${service}`)}
      subtitle={[
        agentName,
        customerRef && formatMaskedNumber(customerRef),
        time,
      ]
        .filter(Boolean)
        .join('\n')}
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

interface ActivityRowProps {
  transaction: Transaction;
  agentName?: string;
  /** The screen that it opens. */
  route?: 'Receipt' | 'AdminTransaction';
}

/** A transaction in a list. */
export function ActivityRow({
  transaction,
  agentName,
  route = 'Receipt',
}: ActivityRowProps) {
  const navigation = useAppNavigation();
  const transactionId = transaction.id;
  return (
    <ActivitySummaryRow
      transaction={transaction}
      customerRef={transaction.customer_ref}
      agentName={agentName}
      onPress={() =>
        route === 'Receipt'
          ? navigation.push(route, {transactionId, transaction})
          : navigation.push(route, {transactionId})
      }
    />
  );
}
