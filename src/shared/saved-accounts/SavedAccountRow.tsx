import {useTranslation} from 'react-i18next';

import {ListRow, type ListRowProps} from '@components/ui';
import {formatIst, formatRupees, type SavedAccount} from '@contract';
import {useLanguage} from '@store/preferences.store';

interface SavedAccountRowProps extends Pick<
  ListRowProps,
  'accessory' | 'onPress'
> {
  account: SavedAccount;
}

export function formatAccountName({
  customer_name,
  masked_number,
}: SavedAccount): string {
  return customer_name ? `${masked_number} · ${customer_name}` : masked_number;
}

export function SavedAccountRow({account, ...props}: SavedAccountRowProps) {
  const {t} = useTranslation();
  const lastPayment = t('savedAccounts.lastPayment', {
    amount: formatRupees(account.last_amount_paise),
    date: formatIst(account.last_paid_at, 'date', useLanguage()),
  });
  return (
    <ListRow
      title={formatAccountName(account)}
      subtitle={`${account.provider_name}\n${lastPayment}`}
      {...props}
    />
  );
}
