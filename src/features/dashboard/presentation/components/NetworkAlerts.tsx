import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Store from 'lucide-react-native/icons/store';
import Wallet from 'lucide-react-native/icons/wallet';
import {useTranslation} from 'react-i18next';

import {useLiveList} from '@api/useLive';
import {ListRow} from '@components/ui';
import {useProfile} from '@providers/profile.context';
import {usePendingCounts} from '@shared/approvals/usePendingCounts';
import {
  getRetailerAlertSource,
  type RetailerAlert,
} from '@shared/network/network.sources';
import {useAppNavigation} from '@shared/routes';

/** These limits keep a distributor's home within 30 reads, whatever the size of the downline. */
export const HOME_PENDING_LIMITS = {topups: 2, kyc: 2, shopChanges: 1};
const SHOWN_NAME_COUNT = 2;

const ALERT_ICONS = {lowBalance: Wallet, inactive: Store};

/** What the distributor has to decide. It renders nothing if both queues are empty. */
export function PendingDecisionsRow() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const counts = usePendingCounts(HOME_PENDING_LIMITS);
  const summaries = (['topups', 'kyc'] as const)
    .filter(queue => counts[queue] > 0)
    .map(queue => `${t(`approvals.${queue}.tab`)}: ${counts[queue]}`);
  if (summaries.length === 0) return null;
  return (
    <ListRow
      icon={ClipboardCheck}
      title={t('earnings.home.waiting')}
      subtitle={summaries.join(' · ')}
      onPress={() => navigation.navigate('Approvals')}
    />
  );
}

/** The first retailers to whom `alert` applies. It renders nothing if there are none. */
export function RetailerAlertRow({
  alert,
  today,
}: {
  alert: RetailerAlert;
  today: string;
}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const retailers = useLiveList({
    ...getRetailerAlertSource(useProfile().id, alert, today),
    limit: SHOWN_NAME_COUNT + 1,
  }).data;
  if (!retailers?.length) return null;
  const names = retailers
    .slice(0, SHOWN_NAME_COUNT)
    .map(({name}) => name)
    .join(', ');
  return (
    <ListRow
      icon={ALERT_ICONS[alert]}
      iconTone="pending"
      title={t(`earnings.alerts.${alert}.title`)}
      subtitle={
        retailers.length > SHOWN_NAME_COUNT
          ? t('earnings.home.andMore', {names})
          : names
      }
      onPress={() => navigation.navigate('Downline', {alert})}
    />
  );
}
