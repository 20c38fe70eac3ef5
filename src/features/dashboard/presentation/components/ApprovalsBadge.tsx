import {useTranslation} from 'react-i18next';

import {usePendingCounts} from '@shared/approvals/usePendingCounts';

import {Badge} from './Badge';
import {HOME_PENDING_LIMITS} from './NetworkAlerts';

/** The number of pending top-ups and KYC, over the corner of a tile's icon. */
export function ApprovalsBadge() {
  const {t} = useTranslation();
  const {topups, kyc} = usePendingCounts(HOME_PENDING_LIMITS);
  if (topups + kyc === 0) return null;
  const total = String(topups + kyc);
  return (
    <Badge
      text={total}
      label={t('approvals.waiting', {total})}
      className="left-1/2 top-0.5 ml-2"
    />
  );
}
