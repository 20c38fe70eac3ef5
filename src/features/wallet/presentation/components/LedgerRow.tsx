import {useTranslation} from 'react-i18next';

import {ListRow} from '@components/ui';
import {formatIst, formatRupees, type LedgerEntry} from '@contract';
import {SERVICE_ICONS} from '@shared/activity/appearance';
import {REASON_ICONS} from '@shared/requests/appearance';
import {formatParty} from '@shared/users/party-names';
import {useLanguage} from '@store/preferences.store';

/** One ledger entry, with the balance after it. */
export function LedgerRow({
  entry,
  onPress,
}: {
  entry: LedgerEntry;
  onPress?(): void;
}) {
  const {t} = useTranslation();
  const {reason, service} = entry;
  const isCredit = entry.type === 'credit';
  const time = formatIst(entry.at, 'shortDateTime', useLanguage());
  const {icon, title, subtitle} =
    service && reason === 'txn'
      ? {
          icon: SERVICE_ICONS[service],
          title: t(`services.${service}`),
          subtitle: time,
        }
      : {
          icon: REASON_ICONS[reason],
          title: t(`wallet.ledger.reasons.${reason}`),
          subtitle: service ? `${t(`services.${service}`)}\n${time}` : time,
        };
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={
        entry.party === undefined
          ? subtitle
          : `${subtitle}\n${formatParty(entry.party)}`
      }
      value={(isCredit ? '+' : '−') + formatRupees(entry.amount_paise)}
      valueTone={isCredit ? 'success' : 'ink'}
      valueCaption={t('wallet.ledger.runningBalance', {
        amount: formatRupees(entry.balance_after_paise),
      })}
      onPress={onPress}
    />
  );
}
