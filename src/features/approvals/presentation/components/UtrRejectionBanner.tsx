import {useTranslation} from 'react-i18next';

import {Banner} from '@components/ui';
import {formatIst, formatRupees, type UtrRejection} from '@contract';
import {useLanguage} from '@store/preferences.store';

export function UtrRejectionBanner({rejection}: {rejection: UtrRejection}) {
  const {t} = useTranslation();
  const time = formatIst(rejection.at, 'dateTime', useLanguage());
  const amount = formatRupees(rejection.amount_paise);
  return (
    <Banner
      tone="danger"
      title={t('approvals.topups.utrRejectedTitle')}
      message={t('approvals.topups.utrRejectedMessage', {time, amount})}
    />
  );
}
